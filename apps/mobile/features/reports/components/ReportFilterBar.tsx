import type { Station } from '@forecount/domain';
import {
  Chip,
  ChipRow,
  MultiOptionPicker,
  Row,
  useOpenSheet,
  useWidthClass,
} from '@forecount/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomDateRangeSheet } from '@/components/dateRange/CustomDateRangeSheet';
import { DateRangeChip } from '@/components/dateRange/DateRangeChip';

import {
  REPORT_PRESETS,
  type ReportSelection,
} from '../models/reportSelection';
import { selectPreset, selectRange, selectStations } from '../reportRoutes';

interface ReportFilterBarProps {
  selection: ReportSelection;
  allStations: Station[];
  today: string;
}

export function ReportFilterBar({
  selection,
  allStations,
  today,
}: ReportFilterBarProps): ReactNode {
  const isCompact = useWidthClass() === 'compact';
  const stationChip = allStations.length > 1 && (
    <StationChip selection={selection} allStations={allStations} />
  );

  if (isCompact) {
    return (
      <ChipRow>
        <DateRangeChip
          value={selection.range}
          today={today}
          onChange={selectRange}
        />
        {stationChip}
      </ChipRow>
    );
  }
  return (
    <Row gap="sm" justify="space-between" wrap>
      <PeriodChips selection={selection} today={today} />
      {stationChip}
    </Row>
  );
}

function PeriodChips({
  selection,
  today,
}: Omit<ReportFilterBarProps, 'allStations'>): ReactNode {
  const { t } = useTranslation('reports');
  const openSheet = useOpenSheet();

  function editRange(): void {
    openSheet((onClose) => (
      <CustomDateRangeSheet
        initialRange={selection.range}
        today={today}
        onChange={selectRange}
        onClose={onClose}
      />
    ));
  }

  return (
    <Row gap="sm" wrap style={{ flexShrink: 1 }}>
      {REPORT_PRESETS.map((preset) => (
        <Chip
          key={preset}
          label={t(`period.${preset}`)}
          selected={preset === selection.preset}
          onPress={() => selectPreset(preset)}
        />
      ))}
      <Chip
        label={t('period.custom')}
        selected={selection.preset === null}
        onPress={editRange}
      />
    </Row>
  );
}

function StationChip({
  selection: { stations },
  allStations,
}: Omit<ReportFilterBarProps, 'today'>): ReactNode {
  const { t } = useTranslation(['reports', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const onlyStation = stations.length === 1 ? stations[0] : undefined;
  const label =
    onlyStation?.name ?? t('stations.count', { count: stations.length });

  return (
    <>
      <Chip
        dropdown
        icon="gas-station-outline"
        label={label}
        aria-label={t('stations.label', { selection: label })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MultiOptionPicker
          title={t('common:navigation.stations')}
          options={allStations.map(({ id, name, currency, archived }) => ({
            value: id,
            label: name,
            description: archived
              ? t('stations.archived', { currency })
              : currency,
          }))}
          value={stations.map((station) => station.id)}
          onChange={selectStations}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
