import { KeyValueRow, ListGroup, ListRow } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpandableRows } from '@/components/ExpandableRows';
import { ProductIcon } from '@/components/ProductIcon';
import { VarianceBadge } from '@/components/VarianceBadge';
import { joinLabels } from '@/formatting/joinLabels';

import { useWizard } from '../hooks/useWizard';
import { listStockedProducts } from '../stock/stockRows';

/** Lists the products with a variance, flagged ones first, and counts the others. */
export function StockReviewCard(): ReactNode {
  const { t } = useTranslation(['balance', 'common']);
  const wizard = useWizard();
  const { formatQuantity } = wizard.inputContext.formatters;
  const lines = listStockedProducts(wizard);
  const differingLines = lines
    .filter(({ figures }) => figures.variance !== '0')
    .sort(
      (first, second) =>
        Number(second.figures.isFlagged) - Number(first.figures.isFlagged),
    );
  const uncountedCount = lines.filter(
    ({ figures }) => figures.closingCounted === null,
  ).length;
  const matchCount = lines.length - differingLines.length - uncountedCount;
  const note = joinLabels(
    matchCount > 0 &&
      t(differingLines.length > 0 ? 'review.otherMatches' : 'review.matches', {
        count: matchCount,
      }),
    uncountedCount > 0 && t('review.notCounted', { count: uncountedCount }),
  );

  if (lines.length === 0) {
    return null;
  }
  return (
    <ListGroup
      title={t('stock.title')}
      action={{
        label: t('common:actions.edit'),
        'aria-label': t('review.editStock'),
        onPress: () => wizard.openStep('stock'),
      }}
    >
      {differingLines.length > 0 && (
        <ExpandableRows initialLength="long">
          {differingLines.map(({ product, figures }) => (
            <ListRow
              key={product.id}
              leading={<ProductIcon category={product.category} />}
              title={product.name}
              subtitle={t('review.counted', {
                quantity: formatQuantity(figures.closingQuantity, product.unit),
              })}
              trailing={
                <VarianceBadge
                  variance={figures.variance}
                  unit={product.unit}
                  isFlagged={figures.isFlagged}
                />
              }
            />
          ))}
        </ExpandableRows>
      )}
      {note !== '' && <KeyValueRow padded label={note} value={null} />}
    </ListGroup>
  );
}
