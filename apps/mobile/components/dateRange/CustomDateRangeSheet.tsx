import type { DateRange } from '@forecount/domain';
import { FormSheet, useAppForm } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

interface CustomDateRangeSheetProps {
  initialRange: DateRange;
  today: string;
  onChange: (range: DateRange) => void;
  onClose: () => void;
}

export function CustomDateRangeSheet({
  initialRange,
  today,
  onChange,
  onClose,
}: CustomDateRangeSheetProps): ReactNode {
  const { t } = useTranslation();
  const schema = z
    .object({ fromDate: z.string(), toDate: z.string() })
    .refine((range) => range.fromDate <= range.toDate, {
      path: ['toDate'],
      error: t('dateRange.endBeforeStart'),
    });
  const form = useAppForm({
    defaultValues: initialRange,
    validators: { onDynamic: schema },
    onSubmit: ({ value }) => {
      onChange(value);
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('dateRange.custom')}
      submitLabel={t('actions.apply')}
      onClose={onClose}
    >
      <form.AppField name="fromDate">
        {(field) => <field.DateField label={t('dateRange.from')} max={today} />}
      </form.AppField>
      <form.AppField name="toDate">
        {(field) => <field.DateField label={t('dateRange.to')} max={today} />}
      </form.AppField>
    </FormSheet>
  );
}
