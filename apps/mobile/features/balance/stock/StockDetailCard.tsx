import {
  calculateLineAmount,
  getEffectivePrice,
  QUANTITY_DECIMALS,
  type Product,
  type StockFigures,
} from '@forecount/domain';
import { Card, Divider, Figure, KeyValueRow, Text } from '@forecount/ui';
import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraftEntry } from '../draft/useDraft';
import { useWizard } from '../hooks/useWizard';
import { parseStockRow, type StockRow } from './stockRows';

/** Explains the variance of the product that is being counted. */
export function StockDetailCard({ row }: { row: StockRow }): ReactNode {
  const wizard = useWizard();
  const { t } = wizard.inputContext;
  const { formatQuantity } = wizard.inputContext.formatters;
  const { status, figures } = parseStockRow(row, useDraftEntry(row.id), wizard);
  const { product } = row;
  const isEntered = status === 'counted' || status === 'notCounted';

  return (
    <Card title={product.name} testID="stock-detail">
      {isEntered ? (
        <VarianceFigure product={product} figures={figures} />
      ) : (
        <Figure size="medium" tone="secondary" value={t('stock.toCount')} />
      )}
      <KeyValueRow
        label={t('columns.opening')}
        value={formatQuantity(figures.opening)}
      />
      <KeyValueRow
        label={t('columns.received')}
        value={`+ ${formatQuantity(figures.received)}`}
      />
      <KeyValueRow
        label={t('columns.sold')}
        value={`− ${formatQuantity(figures.sold)}`}
      />
      <Divider />
      <KeyValueRow
        label={t('stock.expected')}
        value={formatQuantity(figures.expectedQuantity)}
      />
      {figures.closingCounted !== null && (
        <KeyValueRow
          label={t('columns.counted')}
          value={formatQuantity(figures.closingCounted)}
        />
      )}
      {isEntered && (
        <>
          <Divider />
          <VarianceNote product={product} figures={figures} />
        </>
      )}
    </Card>
  );
}

interface VarianceProps {
  product: Product;
  figures: StockFigures;
}

function VarianceFigure({
  product: { unit },
  figures,
}: VarianceProps): ReactNode {
  const { t } = useTranslation(['balance', 'common']);
  const { formatQuantity, formatUnit } = useWizard().inputContext.formatters;
  const variance = Big(figures.variance);

  if (figures.closingCounted === null) {
    return (
      <Figure
        size="medium"
        tone="secondary"
        value={t('common:difference.notCounted')}
      />
    );
  }
  if (variance.eq(0)) {
    return <Figure tone="positive" value={t('common:difference.matches')} />;
  }
  return (
    <Figure
      tone={figures.isFlagged ? 'negative' : 'default'}
      value={formatQuantity(variance.abs().toFixed())}
      unit={t(variance.gt(0) ? 'stock.unitShort' : 'stock.unitOver', {
        unit: formatUnit(figures.variance, unit),
      })}
    />
  );
}

function VarianceNote({ product, figures }: VarianceProps): ReactNode {
  const { detail, priceChanges, inputContext } = useWizard();
  const { t, formatters, currency } = inputContext;
  const unitPrice = getEffectivePrice(
    product,
    priceChanges,
    detail.businessDate,
  );
  const amount = Math.abs(calculateLineAmount(figures.variance, unitPrice));
  const toleranceQuantity = Big(figures.toleranceQuantity).round(
    QUANTITY_DECIMALS,
    Big.roundDown,
  );
  const sentences = [
    t(figures.isFlagged ? 'stock.aboveTolerance' : 'stock.withinTolerance', {
      quantity: formatters.formatQuantity(
        toleranceQuantity.toFixed(),
        product.unit,
      ),
      percentage: formatters.formatPercent(detail.varianceTolerancePct),
    }),
    amount > 0 &&
      t('stock.varianceValue', {
        amount: formatters.formatCurrency(amount, currency),
      }),
  ];

  return (
    <Text variant="small" tone="secondary">
      {figures.closingCounted === null
        ? t('stock.carriedForward')
        : sentences.filter(Boolean).join(' ')}
    </Text>
  );
}
