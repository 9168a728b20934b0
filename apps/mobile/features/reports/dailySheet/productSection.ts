import {
  groupItems,
  type BalanceDetail,
  type Product,
} from '@forecount/domain';

import type { Html, HtmlContent } from '@/documents/html';
import {
  renderSection,
  renderTable,
  renderTonedText,
} from '@/documents/printDocument';

import type { DocumentContext } from '../models/documentContext';
import { renderStockVariance } from './differences';

const FIGURE_COLUMNS = [
  'opening',
  'received',
  'sold',
  'counted',
  'variance',
  'unitPrice',
  'sales',
] as const;

/** Sales and stock share one row per product, which keeps a usual day on one page. */
export function renderProductSection(
  detail: BalanceDetail,
  context: DocumentContext,
): Html {
  const { t, formatAmount, formatPercent, formatPrice, formatQuantity } =
    context;
  const { currency } = detail.station;
  const stockByProductId = new Map(
    detail.stock.map((line) => [line.productId, line]),
  );
  const salesByProductId = new Map(
    detail.summary.salesByProduct.map((sales) => [sales.productId, sales]),
  );
  const entriesByProductId = groupItems(
    [...detail.meterSegments, ...detail.saleLines],
    (entry) => entry.productId,
  );

  function formatOptionalQuantity(quantity: string | null | undefined): string {
    return quantity ? formatQuantity(quantity) : '';
  }

  function buildRow({ id, name, unit }: Product): HtmlContent[] {
    const line = stockByProductId.get(id);
    const sales = salesByProductId.get(id);
    const unitPrices = new Set(
      entriesByProductId
        .get(id)
        ?.map((entry) => formatPrice(entry.unitPrice, currency)),
    );
    return [
      [name, renderTonedText(` (${unit})`, 'secondary')],
      formatOptionalQuantity(line?.opening),
      formatOptionalQuantity(line?.received),
      formatQuantity(sales?.quantity ?? '0'),
      formatOptionalQuantity(line?.closingCounted),
      line ? renderStockVariance(line, context) : '',
      [...unitPrices].join('\n'),
      formatAmount(sales?.amount ?? 0, currency),
    ];
  }

  const table = renderTable({
    columns: [
      { title: t('columns.product') },
      ...FIGURE_COLUMNS.map((key) => ({
        title: t(`columns.${key}`),
        isNumeric: true,
      })),
    ],
    rows: detail.products
      .filter(({ id }) => stockByProductId.has(id) || salesByProductId.has(id))
      .map(buildRow),
    totalRow: [
      t('columns.total'),
      ...FIGURE_COLUMNS.map(
        (key) =>
          key === 'sales' && formatAmount(detail.totals.totalSales, currency),
      ),
    ],
  });
  const legend = t('sheet.flagLegend', {
    tolerance: formatPercent(detail.varianceTolerancePct),
  });
  return renderSection(t('sheet.products'), [
    table,
    detail.totals.flaggedLineCount > 0 && renderTonedText(legend, 'secondary'),
  ]);
}
