import { findDuplicateLineIds, isSoldAtOtherPrice } from '@forecount/domain';
import { Badge, ListGroup, ListRow, Row } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExpandableRows } from '@/components/ExpandableRows';
import { ProductIcon } from '@/components/ProductIcon';
import { joinLabels } from '@/formatting/joinLabels';
import { useUserName } from '@/workspace/useUserName';

import { useWizard } from '../hooks/useWizard';

/** Lists the lines sold at another price, and identical lines from two authors. */
export function MarkedSalesCard(): ReactNode {
  const { t } = useTranslation(['balance', 'common']);
  const {
    detail,
    products,
    priceChanges,
    inputContext,
    openStep,
    selectShift,
  } = useWizard();
  const { formatters, currency } = inputContext;
  const getUserName = useUserName();

  const productsById = new Map(
    products.map((product) => [product.id, product]),
  );
  const duplicateIds = findDuplicateLineIds(detail.saleLines);
  const markedLines = detail.saleLines.flatMap((line) => {
    const product = productsById.get(line.productId);
    if (!product) {
      return [];
    }
    const isDuplicate = duplicateIds.has(line.id);
    const hasOtherPrice = isSoldAtOtherPrice(line, product, priceChanges);
    return isDuplicate || hasOtherPrice
      ? [{ line, product, isDuplicate, hasOtherPrice }]
      : [];
  });
  const firstLine = markedLines[0]?.line;

  if (!firstLine) {
    return null;
  }
  return (
    <ListGroup
      title={t('review.markedSales')}
      action={{
        label: t('common:actions.edit'),
        'aria-label': t('review.editSales'),
        onPress: () => {
          selectShift(firstLine.shiftId);
          openStep('sales');
        },
      }}
    >
      <ExpandableRows initialLength="long">
        {markedLines.map(({ line, product, isDuplicate, hasOtherPrice }) => (
          <ListRow
            key={line.id}
            leading={<ProductIcon category={product.category} />}
            title={product.name}
            subtitle={joinLabels(
              `${formatters.formatQuantity(line.quantity, product.unit)} × ${formatters.formatPrice(line.unitPrice, currency)}`,
              t(`common:paymentMethods.${line.paymentMethod}`),
              getUserName(line.createdBy),
            )}
            trailing={
              <Row gap="xs" wrap>
                {hasOtherPrice && (
                  <Badge
                    tone="warning"
                    icon="tag-outline"
                    label={t('review.otherPrice')}
                  />
                )}
                {isDuplicate && (
                  <Badge
                    tone="warning"
                    icon="content-copy"
                    label={t('review.duplicate')}
                  />
                )}
              </Row>
            }
          />
        ))}
      </ExpandableRows>
    </ListGroup>
  );
}
