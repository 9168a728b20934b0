import type { Station } from '@forecount/domain';
import { HISTORY_STATUSES } from '@forecount/offline-store';
import { Chip, OptionPicker } from '@forecount/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateRangeChip } from '@/components/dateRange/DateRangeChip';
import { useBusinessDate } from '@/workspace/useBusinessDate';

import type { HistoryFilter } from '../models/historyFilter';

interface HistoryFilterChipsProps {
  station: Station;
  filter: HistoryFilter;
  onChange: (filter: HistoryFilter) => void;
}

export function HistoryFilterChips({
  station,
  filter,
  onChange,
}: HistoryFilterChipsProps): ReactNode {
  const { t } = useTranslation('history');
  const today = useBusinessDate(station);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const statusLabel = t(`statuses.${filter.status}`);

  return (
    <>
      <DateRangeChip
        value={filter.dateRange}
        today={today}
        onChange={(dateRange) => onChange({ ...filter, dateRange })}
        onClear={() => onChange({ ...filter, dateRange: null })}
      />
      <Chip
        dropdown
        label={statusLabel}
        aria-label={t('filter.statusLabel', { status: statusLabel })}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <OptionPicker
          title={t('filter.status')}
          options={HISTORY_STATUSES.map((status) => ({
            value: status,
            label: t(`statuses.${status}`),
          }))}
          value={filter.status}
          onChange={(status) => onChange({ ...filter, status })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
