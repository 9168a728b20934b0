import type { StockReceipt } from '@forecount/domain';
import { ListGroup, ListRow } from '@forecount/ui';
import type { ReactNode } from 'react';

import { ExpandableRows } from '@/components/ExpandableRows';
import { joinLabels } from '@/formatting/joinLabels';
import { useFormatters } from '@/formatting/useFormatters';

import { useWizard } from '../hooks/useWizard';

/** The receipts that make up the day's received quantities. */
export function StockReceipts({
  onPress,
}: {
  onPress: (receipt: StockReceipt) => void;
}): ReactNode {
  const { detail, products, inputContext } = useWizard();
  const { formatDate, formatQuantity } = useFormatters();

  function renderReceipt(receipt: StockReceipt): ReactNode {
    const product = products.find(({ id }) => id === receipt.productId);
    return (
      <ListRow
        key={receipt.id}
        icon="truck-outline"
        title={product?.name ?? ''}
        subtitle={joinLabels(formatDate(receipt.date, 'short'), receipt.note)}
        trailing={`+ ${formatQuantity(receipt.quantity, product?.unit)}`}
        chevron
        onPress={() => onPress(receipt)}
      />
    );
  }

  if (detail.stockReceipts.length === 0) {
    return null;
  }
  return (
    <ListGroup title={inputContext.t('stock.receipts')}>
      <ExpandableRows initialLength="long">
        {detail.stockReceipts.map(renderReceipt)}
      </ExpandableRows>
    </ListGroup>
  );
}
