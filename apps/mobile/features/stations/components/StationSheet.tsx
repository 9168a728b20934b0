import {
  createId,
  type Product,
  type RecordUpsert,
  type Station,
} from '@forecount/domain';
import { Banner, Button, FormSheet, Row, useAppForm } from '@forecount/ui';
import { useCalendars, useLocales } from 'expo-localization';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/formatting/useFormatters';
import { useFieldSchemas } from '@/forms/useFieldSchemas';
import { useSaveEdits } from '@/workspace/useSaveEdits';

import { useRegionOptions } from '../hooks/useRegionOptions';
import {
  createStationSchema,
  getDefaultSettings,
  getStationSettings,
} from '../models/stationForm';
import { ArchiveStationDialog } from './ArchiveStationDialog';
import { OptionalSettingsFields } from './OptionalSettingsFields';
import { RepriceSheet } from './RepriceSheet';

interface StationSheetProps {
  /** Absent when adding a station. */
  station?: Station;
  products?: readonly Product[];
  onClose: () => void;
}

export function StationSheet({
  station,
  products = [],
  onClose,
}: StationSheetProps): ReactNode {
  const { t } = useTranslation(['stations', 'common']);
  const { formatDecimalInput } = useFormatters();
  const { saveEdits, errorMessage } = useSaveEdits();
  const defaultSettings = getDefaultSettings({
    currency: useLocales()[0].currencyCode,
    timezone: useCalendars()[0].timeZone,
  });
  // Fixed when the form opens, so that a sync changes neither the fields nor the base of the edit.
  const [initial] = useState(() => {
    const settings = station ? getStationSettings(station) : defaultSettings;
    return {
      recordId: station?.id ?? createId(),
      baseOpId: station?.lastOpId ?? null,
      values: {
        ...settings,
        varianceTolerancePct: formatDecimalInput(settings.varianceTolerancePct),
      },
    };
  });
  const { currencyOptions, timezoneOptions } = useRegionOptions([
    initial.values,
    defaultSettings,
  ]);
  const [showsAllSettings, setShowsAllSettings] = useState(Boolean(station));
  const [isArchiving, setIsArchiving] = useState(false);
  const [currencyEdit, setCurrencyEdit] =
    useState<RecordUpsert<'station'> | null>(null);

  const schema = createStationSchema(useFieldSchemas(), {
    currency: t('form.currencyRequired'),
    timezone: t('form.timezoneRequired'),
  });
  const form = useAppForm({
    defaultValues: initial.values,
    validators: { onDynamic: schema },
    onSubmit: async ({ value }) => {
      const edit: RecordUpsert<'station'> = {
        entity: 'station',
        op: 'upsert',
        recordId: initial.recordId,
        baseOpId: initial.baseOpId,
        payload: {
          ...schema.parse(value),
          archived: station?.archived ?? false,
        },
      };
      const requiresPrices =
        products.length > 0 &&
        !station?.currencyLocked &&
        value.currency !== station?.currency;
      if (requiresPrices) {
        setCurrencyEdit(edit);
      } else if (await saveEdits([edit])) {
        onClose();
      }
    },
  });

  return (
    <FormSheet
      form={form}
      title={station ? t('form.editTitle') : t('form.addTitle')}
      submitLabel={t('common:actions.save')}
      error={errorMessage}
      destructiveAction={
        station && {
          label: t('archive.action'),
          onPress: () => setIsArchiving(true),
        }
      }
      onClose={onClose}
    >
      <form.AppField name="name">
        {(field) => (
          <field.TextField label={t('form.name')} autoCapitalize="words" />
        )}
      </form.AppField>
      <form.AppField name="currency">
        {(field) => (
          <field.SelectField
            label={t('form.currency')}
            options={currencyOptions}
            hint={station?.currencyLocked ? undefined : t('form.currencyHint')}
            // Stays enabled if the lock syncs after another currency was chosen, so the user can revert it.
            disabled={
              station?.currencyLocked && field.state.value === station.currency
            }
          />
        )}
      </form.AppField>
      {station?.currencyLocked && (
        <Banner
          tone="secondary"
          icon="lock-outline"
          title={t('form.currencyLockedTitle')}
          message={t('form.currencyLockedMessage', {
            currency: station.currency,
          })}
        />
      )}
      <form.AppField name="timezone">
        {(field) => (
          <field.SelectField
            label={t('form.timezone')}
            hint={t('form.timezoneHint')}
            options={timezoneOptions}
          />
        )}
      </form.AppField>
      {showsAllSettings ? (
        <OptionalSettingsFields form={form} />
      ) : (
        <Row>
          <Button
            variant="link"
            label={t('form.moreOptions')}
            trailingIcon="chevron-down"
            onPress={() => setShowsAllSettings(true)}
          />
        </Row>
      )}
      {station && currencyEdit && (
        <RepriceSheet
          stationEdit={currencyEdit}
          previousCurrency={station.currency}
          products={products}
          onSaved={onClose}
          onClose={() => setCurrencyEdit(null)}
        />
      )}
      {station && isArchiving && (
        <ArchiveStationDialog
          station={station}
          onArchived={onClose}
          onCancel={() => setIsArchiving(false)}
        />
      )}
    </FormSheet>
  );
}
