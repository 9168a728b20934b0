import { Badge, Button, Grid, Row } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePermission } from '@/workspace/useMember';

import { InlineLink } from '../components/InlineLink';
import { QuantityInput } from '../components/numberInputs';
import { RowErrors } from '../components/RowErrors';
import { CHECKED } from '../draft/draftEntries';
import { useDraft } from '../draft/useDraft';
import { useWizard } from '../hooks/useWizard';
import type { ParsedReading } from './parseReadings';

const REPLACEMENT_FIELDS = ['replacedMeterReading', 'newMeterReading'] as const;

interface MeterNotesProps {
  reading: ParsedReading;
  showsErrors: boolean;
}

/** What follows a reading's inputs: its errors, a rollover, a replacement or a kept price. */
export function MeterNotes({
  reading,
  showsErrors,
}: MeterNotesProps): ReactNode {
  const { t } = useTranslation(['balance', 'common']);
  const { isShiftReadOnly, inputContext } = useWizard();
  const { formatters, currency } = inputContext;
  const { updateRow } = useDraft();
  const canManageMeters = usePermission('manage_products');
  const { row, values, fields, unitPrice, productPrice } = reading;
  const errors = showsErrors ? reading.errors : {};
  const isReplaced = values.isReplaced === CHECKED;

  return (
    <>
      <RowErrors
        errors={{
          reading: errors.reading,
          testReturnVolume: errors.testReturnVolume,
        }}
      />
      {isReplaced && (
        <>
          <Row gap="lg">
            <Badge
              tone="accent"
              icon="swap-horizontal"
              label={t('meters.replaced')}
            />
            {canManageMeters && (
              <InlineLink
                label={t('common:actions.undo')}
                onPress={() => updateRow(row, { isReplaced: '' })}
              />
            )}
          </Row>
          <Grid>
            {REPLACEMENT_FIELDS.map((fieldName) => (
              <QuantityInput
                key={fieldName}
                label={t(`meters.${fieldName}`)}
                disabled={!canManageMeters}
                value={values[fieldName]}
                error={errors[fieldName]}
                onChange={(text) => updateRow(row, { [fieldName]: text })}
              />
            ))}
          </Grid>
        </>
      )}
      {showsErrors && reading.isBelowOpening && !isShiftReadOnly && (
        <Row gap="sm" wrap>
          <Button
            variant="tinted"
            icon="restart"
            label={t('meters.confirmRollover')}
            onPress={() => updateRow(row, { isRollover: CHECKED })}
          />
          {canManageMeters && !isReplaced && (
            <Button
              variant="tinted"
              icon="swap-horizontal"
              label={t('meters.confirmReplacement')}
              onPress={() => updateRow(row, { isReplaced: CHECKED })}
            />
          )}
        </Row>
      )}
      {fields?.meterModulus && (
        <Row gap="lg">
          <Badge
            tone="accent"
            icon="restart"
            label={t('meters.rolledOver', {
              modulus: formatters.formatQuantity(fields.meterModulus),
            })}
          />
          {!isShiftReadOnly && (
            <InlineLink
              label={t('common:actions.undo')}
              onPress={() => updateRow(row, { isRollover: '' })}
            />
          )}
        </Row>
      )}
      {unitPrice !== productPrice && (
        <Row gap="lg" wrap>
          <Badge
            tone="warning"
            label={t('meters.savedPrice', {
              price: formatters.formatPrice(unitPrice, currency),
            })}
          />
          {canManageMeters && (
            <InlineLink
              label={t('meters.reprice', {
                price: formatters.formatPrice(productPrice, currency),
              })}
              onPress={() => updateRow(row, { isRepriced: CHECKED })}
            />
          )}
        </Row>
      )}
    </>
  );
}
