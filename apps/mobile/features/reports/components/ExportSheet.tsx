import type { Station } from '@forecount/domain';
import {
  getOptionalRecordUsage,
  type ReportFilter,
} from '@forecount/offline-store';
import {
  Banner,
  DividedRows,
  ListRow,
  Sheet,
  type IconName,
} from '@forecount/ui';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { CSV_MIME_TYPE } from '@/documents/csv';
import { joinLabels } from '@/formatting/joinLabels';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFileSharing } from '@/workspace/useFileSharing';
import { useWorkspace } from '@/workspace/WorkspaceContext';

import { writeReportCsv, type ExportKind } from '../exports/writeReportCsv';
import { useDocumentLocale } from '../hooks/useDocumentLocale';
import { useReportQuery } from '../hooks/useReportQuery';

interface ExportSheetProps {
  stations: Station[];
  filter: ReportFilter;
  onClose: () => void;
}

const STANDARD_KINDS = ['summary', 'sales', 'expenses', 'stock'] as const;
const OPTIONAL_KINDS = ['meters', 'dips', 'movements', 'shifts'] as const;

const ICONS: Record<ExportKind, IconName> = {
  summary: 'chart-box-outline',
  sales: 'cart-outline',
  expenses: 'receipt-text-outline',
  stock: 'package-variant-closed',
  meters: 'counter',
  dips: 'storage-tank-outline',
  movements: 'bank-outline',
  shifts: 'account-clock-outline',
};

export function ExportSheet({
  stations,
  filter,
  onClose,
}: ExportSheetProps): ReactNode {
  const locale = useDocumentLocale();
  const { store, queryClient } = useWorkspace();
  const { shareTextFile } = useFileSharing();
  const getErrorMessage = useErrorMessage();
  const usage = useReportQuery('recordUsage', getOptionalRecordUsage, filter);
  const { t, formatDateRange } = locale;
  const kinds = [
    ...STANDARD_KINDS,
    ...OPTIONAL_KINDS.filter((kind) => usage.data?.[kind]),
  ];
  const stationLabel =
    stations.length === 1
      ? stations[0]?.name
      : t('stations.count', { count: stations.length });

  function shareCsv(kind: ExportKind): Promise<void> {
    return shareTextFile({
      fileName: `${t(`export.kinds.${kind}.title`)} ${stationLabel} ${filter.fromDate}_${filter.toDate}.csv`,
      mimeType: CSV_MIME_TYPE,
      chunks: writeReportCsv(kind, { store, stations, filter, locale }),
    });
  }

  const sharing = useMutation(
    { mutationFn: shareCsv, networkMode: 'always' },
    queryClient,
  );

  return (
    <Sheet
      title={t('export.action')}
      subtitle={joinLabels(
        formatDateRange(filter),
        stationLabel,
        filter.isClosedOnly && t('openBalances.closedOnly'),
      )}
      footer={
        sharing.isError && (
          <Banner
            tone="negative"
            title={getErrorMessage(sharing.error, t('export.failed'))}
          />
        )
      }
      onClose={onClose}
    >
      <DividedRows>
        {kinds.map((kind) => (
          <ListRow
            key={kind}
            chevron
            icon={ICONS[kind]}
            title={t(`export.kinds.${kind}.title`)}
            subtitle={
              sharing.isPending && sharing.variables === kind
                ? t('export.preparing')
                : t(`export.kinds.${kind}.description`)
            }
            disabled={sharing.isPending}
            onPress={() => sharing.mutate(kind)}
          />
        ))}
      </DividedRows>
    </Sheet>
  );
}
