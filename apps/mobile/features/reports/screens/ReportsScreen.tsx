import type { Station } from '@forecount/domain';
import { getReport, REPORT_TOPICS } from '@forecount/offline-store';
import { Button, IconButton, Skeleton, useWidthClass } from '@forecount/ui';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionGuard } from '@/components/PermissionGuard';
import { QueryBoundary } from '@/components/QueryBoundary';
import { ScreenFrame } from '@/components/ScreenFrame';
import { StationGuard } from '@/components/StationGuard';
import { useFormatters } from '@/formatting/useFormatters';
import { useBusinessDate } from '@/workspace/useBusinessDate';
import { useCurrentStation, useStations } from '@/workspace/useStations';
import { useStoreQuery } from '@/workspace/useStoreQuery';
import { useIsDataComplete } from '@/workspace/useSyncStatus';

import { EmptyReport } from '../components/EmptyReport';
import { ExportSheet } from '../components/ExportSheet';
import { OpenBalanceSwitch } from '../components/OpenBalanceSwitch';
import { ReportFilterBar } from '../components/ReportFilterBar';
import { ReportSections } from '../components/ReportSections';
import { parseReportSelection } from '../models/reportSelection';
import { setClosedOnly } from '../reportRoutes';

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const allStations = useStations({ includeArchived: true });
  // Reports stay available when every station is archived.
  const homeStation = useCurrentStation() ?? allStations[0];

  return (
    <PermissionGuard permission="read_reports">
      <StationGuard title={t('navigation.reports')} stationId={homeStation?.id}>
        {(station) => (
          <ReportsContent homeStation={station} allStations={allStations} />
        )}
      </StationGuard>
    </PermissionGuard>
  );
}

interface ReportsContentProps {
  /** Its time zone decides which date is today. */
  homeStation: Station;
  allStations: Station[];
}

function ReportsContent({
  homeStation,
  allStations,
}: ReportsContentProps): ReactNode {
  const { t } = useTranslation(['reports', 'common']);
  const { formatDateRange } = useFormatters();
  const isCompact = useWidthClass() === 'compact';
  const today = useBusinessDate(homeStation);
  const selection = parseReportSelection(
    useLocalSearchParams(),
    allStations,
    today,
  );
  const isDataComplete = useIsDataComplete();
  const [isExporting, setIsExporting] = useState(false);
  const { range, stations, isClosedOnly } = selection;
  const filter = {
    ...range,
    stationIds: stations.map(({ id }) => id),
    isClosedOnly,
  };
  const query = useStoreQuery({
    queryKey: ['report', filter],
    topics: REPORT_TOPICS,
    read: (context) => getReport(context, filter),
    keepsPreviousData: true,
  });
  const ExportButton = isCompact ? IconButton : Button;

  return (
    <ScreenFrame
      title={t('common:navigation.reports')}
      eyebrow={isCompact ? undefined : formatDateRange(range)}
      actions={
        <ExportButton
          variant="primary"
          icon="tray-arrow-up"
          label={t('export.action')}
          disabled={!isDataComplete || !query.data?.days.length}
          onPress={() => setIsExporting(true)}
        />
      }
    >
      <ReportFilterBar
        selection={selection}
        allStations={allStations}
        today={today}
      />
      <QueryBoundary query={query} skeleton={<Skeleton variant="cards" />}>
        {(report) =>
          report.days.length === 0 ? (
            <EmptyReport
              report={report}
              preset={selection.preset}
              onIncludeOpen={() => setClosedOnly(false)}
            />
          ) : (
            <ReportSections fullReport={report} allStations={allStations}>
              <OpenBalanceSwitch
                openBalanceCount={report.openBalanceCount}
                isClosedOnly={isClosedOnly}
                onChange={setClosedOnly}
              />
            </ReportSections>
          )
        }
      </QueryBoundary>
      {isExporting && (
        <ExportSheet
          stations={stations}
          filter={filter}
          onClose={() => setIsExporting(false)}
        />
      )}
    </ScreenFrame>
  );
}
