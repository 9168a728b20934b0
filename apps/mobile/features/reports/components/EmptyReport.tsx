import type { Report } from '@forecount/offline-store';
import { StateMessage } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportPreset } from '../models/reportSelection';
import { selectAllStations, selectPreset } from '../reportRoutes';

interface EmptyReportProps {
  report: Report;
  preset: ReportPreset | null;
  onIncludeOpen: () => void;
}

export function EmptyReport({
  report,
  preset,
  onIncludeOpen,
}: EmptyReportProps): ReactNode {
  const { t } = useTranslation('reports');

  if (report.filter.stationIds.length === 0) {
    return (
      <StateMessage
        icon="gas-station-outline"
        title={t('stations.noneSelected')}
        action={{ label: t('stations.selectAll'), onPress: selectAllStations }}
      />
    );
  }
  if (report.openBalanceCount > 0) {
    return (
      <StateMessage
        icon="chart-box-outline"
        title={t('empty.closedTitle')}
        message={t('openBalances.excluded', { count: report.openBalanceCount })}
        action={{ label: t('empty.includeOpen'), onPress: onIncludeOpen }}
      />
    );
  }
  const lastMonthAction = {
    label: t('empty.showLastMonth'),
    onPress: () => selectPreset('lastMonth'),
  };
  return (
    <StateMessage
      icon="chart-box-outline"
      title={t('empty.title')}
      message={t('empty.message')}
      action={preset === 'lastMonth' ? undefined : lastMonthAction}
    />
  );
}
