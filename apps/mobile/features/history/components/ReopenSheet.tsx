import { type Balance, buildReopenEdit } from '@forecount/domain';
import { FormSheet, Text, useAppForm } from '@forecount/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFormatters } from '@/formatting/useFormatters';
import { useFieldSchemas } from '@/forms/useFieldSchemas';
import { useSaveEdits } from '@/workspace/useSaveEdits';

interface ReopenSheetProps {
  balance: Balance;
  onClose: () => void;
  /** Called after onClose. */
  onReopened?: () => void;
}

export function ReopenSheet({
  balance,
  onClose,
  onReopened,
}: ReopenSheetProps): ReactNode {
  const { t } = useTranslation('history');
  const { formatDateTitle } = useFormatters();
  const fields = useFieldSchemas();
  const { saveEdits, errorMessage } = useSaveEdits();
  // Fixed when the sheet opens, so that the reason never reopens a later close.
  const [closedBalance] = useState(balance);
  const schema = z.object({ reason: fields.note(t('reopen.reasonRequired')) });
  const form = useAppForm({
    defaultValues: { reason: '' },
    validators: { onDynamic: schema },
    onSubmit: async ({ value }) => {
      const { reason } = schema.parse(value);
      if (await saveEdits([buildReopenEdit(closedBalance, reason)])) {
        onClose();
        onReopened?.();
      }
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('reopen.title')}
      subtitle={formatDateTitle(closedBalance.businessDate, 'full')}
      submitLabel={t('reopen.submit')}
      error={errorMessage}
      onClose={onClose}
    >
      <Text variant="small" tone="secondary">
        {t(
          closedBalance.approvedAt
            ? 'reopen.approvedMessage'
            : 'reopen.message',
        )}
      </Text>
      <form.AppField name="reason">
        {(field) => (
          <field.TextField
            label={t('reopen.reason')}
            hint={t('reopen.reasonHint')}
            multiline
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}
