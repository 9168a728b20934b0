import { sortByKey } from '@forecount/domain';
import { ListRow, Text, type SheetProps } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openBalanceDetail } from '@/features/history/historyRoutes';
import { joinLabels } from '@/formatting/joinLabels';
import { useFormatters } from '@/formatting/useFormatters';

import { getStationLabel, type CurrencyReport } from '../models/currencyReport';
import { ListSheet } from './ListSheet';

interface Day {
  stationId: string;
  date: string;
  /** Distinguishes several rows of one station and date. */
  description?: string;
  /** A line below the row. */
  details?: string;
}

interface DaySheetProps<Row> extends Pick<
  SheetProps,
  'children' | 'onClose' | 'subtitle' | 'title'
> {
  report: CurrencyReport;
  rows: readonly Row[];
  renderValue: (row: Row) => ReactNode;
}

function getDayKey({ date, stationId }: Day): string {
  return `${date}/${stationId}`;
}

/** Lists the days behind a figure, newest first. A row opens its balance. */
export function DaySheet<Row extends Day>({
  report,
  rows,
  renderValue,
  ...sheetProps
}: DaySheetProps<Row>): ReactNode {
  const { t } = useTranslation(['reports', 'common']);
  const { formatDateRange, formatDateTitle } = useFormatters();
  const { fromDate, toDate } = report.filter;
  const isOneYear = fromDate.slice(0, 4) === toDate.slice(0, 4);
  const statusesByDay = new Map(
    report.days.map((day) => [getDayKey(day), day.status]),
  );

  function renderRow(row: Row): ReactNode {
    const { stationId, date, description, details } = row;
    const status = statusesByDay.get(getDayKey(row));
    const statusLabel = status
      ? t(`common:balanceStatuses.${status}`)
      : t('days.noBalance');
    return (
      <ListRow
        title={formatDateTitle(date, isOneYear ? 'short' : 'medium')}
        subtitle={
          joinLabels(
            getStationLabel(report, stationId),
            status !== 'closed' && statusLabel,
            description,
          ) || undefined
        }
        trailing={renderValue(row)}
        chevron={Boolean(status)}
        onPress={status ? () => openBalanceDetail(stationId, date) : undefined}
      >
        {details && (
          <Text variant="small" tone="secondary" tabular>
            {details}
          </Text>
        )}
      </ListRow>
    );
  }

  return (
    <ListSheet
      subtitle={formatDateRange(report.filter)}
      {...sheetProps}
      rows={sortByKey(rows, getDayKey).reverse()}
      getKey={(row) => joinLabels(getDayKey(row), row.description)}
      renderRow={renderRow}
    />
  );
}
