import { Button, DateInput, Sheet } from '@forecount/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { openBalanceWizard } from '@/features/balance/balanceRoutes';

export interface StartableDates {
  fromDate?: string;
  toDate: string;
}

interface StartDaySheetProps extends StartableDates {
  stationId: string;
  onClose: () => void;
}

export function StartDaySheet({
  stationId,
  fromDate,
  toDate,
  onClose,
}: StartDaySheetProps): ReactNode {
  const { t } = useTranslation('history');
  const [date, setDate] = useState(fromDate ?? toDate);

  function startBalance(): void {
    onClose();
    openBalanceWizard(stationId, date);
  }

  return (
    <Sheet
      title={t('start.title')}
      width={440}
      onClose={onClose}
      footer={
        <Button
          label={t('start.action')}
          disabled={date === ''}
          onPress={startBalance}
        />
      }
    >
      <DateInput
        label={t('start.date')}
        hint={t('start.hint')}
        value={date}
        min={fromDate}
        max={toDate}
        onChange={setDate}
      />
    </Sheet>
  );
}
