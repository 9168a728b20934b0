import type { Product } from '@forecount/domain';
import {
  listCumulativeVariances,
  listDailyVariances,
  type ProductVariance,
} from '@forecount/offline-store';
import {
  DividedRows,
  ListRow,
  TableHeader,
  TableRow,
  Text,
  useWidthClass,
  type TableColumn,
} from '@forecount/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/QueryBoundary';
import { VarianceBadge } from '@/components/VarianceBadge';
import { joinLabels } from '@/formatting/joinLabels';
import { useFormatters } from '@/formatting/useFormatters';

import { useReportQuery } from '../hooks/useReportQuery';
import { getStationLabel, type CurrencyReport } from '../models/currencyReport';
import { DaySheet } from './DaySheet';
import { PreviewCard } from './PreviewCard';

function renderBadge({
  product,
  variance,
  isFlagged,
}: ProductVariance): ReactNode {
  return (
    <VarianceBadge
      variance={variance}
      unit={product.unit}
      isFlagged={isFlagged}
    />
  );
}

export function VarianceCard({
  report,
}: {
  report: CurrencyReport;
}): ReactNode {
  const { t } = useTranslation('reports');
  const { formatAmount, formatCurrency, formatPercent, formatQuantity } =
    useFormatters();
  const isCompact = useWidthClass() === 'compact';
  const query = useReportQuery(
    'cumulativeVariances',
    listCumulativeVariances,
    report.filter,
  );
  const [selectedProduct, setSelectedProduct] = useState<Product | null>(null);
  const { currency } = report;
  const columns: TableColumn[] = [
    { key: 'product', title: t('columns.product'), flex: 2.2, strong: true },
    { key: 'sold', title: t('columns.sold'), flex: 1.1, align: 'right' },
    { key: 'share', title: t('variance.share'), align: 'right' },
    { key: 'value', title: t('variance.value', { currency }), align: 'right' },
    {
      key: 'variance',
      title: t('columns.variance'),
      flex: 1.8,
      align: 'right',
    },
  ];

  function getLabel({ product }: ProductVariance): string {
    return joinLabels(product.name, getStationLabel(report, product.stationId));
  }

  // The badge says short or over, so the other figures carry no sign.
  function formatShare({ variancePct }: ProductVariance): string {
    return variancePct === null
      ? t('variance.nothingSold')
      : formatPercent(Math.abs(Number(variancePct)));
  }

  function renderRow(row: ProductVariance): ReactNode {
    const share = formatShare(row);
    const sold = formatQuantity(row.sold, row.product.unit);
    return (
      <ListRow
        title={row.product.name}
        subtitle={getStationLabel(report, row.product.stationId)}
        trailing={renderBadge(row)}
        onPress={() => setSelectedProduct(row.product)}
      >
        <Text variant="small" tone="secondary" tabular>
          {joinLabels(
            formatCurrency(Math.abs(row.varianceValue), currency),
            row.variancePct === null
              ? share
              : t('variance.shareOfSold', { share, sold }),
          )}
        </Text>
      </ListRow>
    );
  }

  function renderTable(rows: readonly ProductVariance[]): ReactNode {
    return (
      <DividedRows>
        <TableHeader columns={columns} />
        {rows.map((row) => (
          <TableRow
            key={row.product.id}
            columns={columns}
            cells={{
              product: getLabel(row),
              sold: formatQuantity(row.sold, row.product.unit),
              share: formatShare(row),
              value: formatAmount(Math.abs(row.varianceValue), currency),
              variance: renderBadge(row),
            }}
            onPress={() => setSelectedProduct(row.product)}
          />
        ))}
      </DividedRows>
    );
  }

  return (
    <QueryBoundary query={query}>
      {(variances) => (
        <PreviewCard
          divided
          section="stock"
          title={t('variance.title')}
          emptyMessage={t('variance.none')}
          note={t('variance.explanation')}
          rows={variances.filter((row) => row.variance !== '0')}
          getKey={(row) => row.product.id}
          renderRow={renderRow}
          renderPreview={isCompact ? undefined : renderTable}
        >
          {selectedProduct && (
            <VarianceDaySheet
              report={report}
              product={selectedProduct}
              onClose={() => setSelectedProduct(null)}
            />
          )}
        </PreviewCard>
      )}
    </QueryBoundary>
  );
}

interface VarianceDaySheetProps {
  report: CurrencyReport;
  product: Product;
  onClose: () => void;
}

function VarianceDaySheet({
  report,
  product,
  onClose,
}: VarianceDaySheetProps): ReactNode {
  const query = useReportQuery(
    'dailyVariances',
    listDailyVariances,
    report.filter,
    product.id,
  );
  const rows = query.data?.map((day) => ({
    ...day,
    stationId: product.stationId,
  }));

  return (
    <DaySheet
      report={report}
      title={product.name}
      rows={rows ?? []}
      renderValue={({ variance }) => (
        <VarianceBadge
          variance={variance}
          unit={product.unit}
          isFlagged={false}
        />
      )}
      onClose={onClose}
    >
      <QueryBoundary query={query}>{() => null}</QueryBoundary>
    </DaySheet>
  );
}
