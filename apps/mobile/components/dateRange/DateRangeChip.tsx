import type { DateRange } from '@forecount/domain';
import { Chip, type Option, OptionPicker, useOpenSheet } from '@forecount/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/formatting/useFormatters';

import { CustomDateRangeSheet } from './CustomDateRangeSheet';
import {
  DATE_RANGE_PRESETS,
  type DateRangePreset,
  findPreset,
  getPresetRange,
} from './dateRangePresets';

type Choice = DateRangePreset | 'all' | 'custom';

interface DateRangeChipProps {
  /** Null means all dates. */
  value: DateRange | null;
  today: string;
  onChange: (range: DateRange) => void;
  /** Adds the choice "All dates". */
  onClear?: () => void;
}

export function DateRangeChip({
  value,
  today,
  onChange,
  onClear,
}: DateRangeChipProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const openSheet = useOpenSheet();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const label = value ? formatDateRange(value) : t('dateRange.all');
  const options: Option<Choice>[] = [
    { value: 'all', label: t('dateRange.all') },
    ...DATE_RANGE_PRESETS.map((preset) => ({
      value: preset,
      label: t(`dateRange.presets.${preset}`),
    })),
    { value: 'custom', label: t('dateRange.custom') },
  ];

  function selectChoice(choice: Choice): void {
    if (choice === 'custom') {
      openSheet((onClose) => (
        <CustomDateRangeSheet
          initialRange={value ?? getPresetRange('thisMonth', today)}
          today={today}
          onChange={onChange}
          onClose={onClose}
        />
      ));
    } else if (choice === 'all') {
      onClear?.();
    } else {
      onChange(getPresetRange(choice, today));
    }
  }

  return (
    <>
      <Chip
        icon="calendar-blank-outline"
        label={label}
        aria-label={t('dateRange.label', { range: label })}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <OptionPicker
          title={t('dateRange.title')}
          options={options.filter(
            (option) => onClear || option.value !== 'all',
          )}
          searchable={false}
          value={value ? (findPreset(value, today) ?? 'custom') : 'all'}
          onChange={selectChoice}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
