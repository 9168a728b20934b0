import { createId } from '@forecount/domain';
import {
  Column,
  DividedRows,
  Icon,
  IconButton,
  Row,
  TableRow,
  Text,
  type FocusOrder,
  type TableColumn,
} from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowHeading } from '../components/RowHeading';
import { useDraft } from '../draft/useDraft';
import { useWizard } from '../hooks/useWizard';
import { getSaleRowId, type SaleGroup } from './saleRows';
import type { SalesModel } from './salesModel';
import { useSaleLine, type SaleLineProps } from './useSaleLine';

const MIN_PRICE_WIDTH = 96;
const PRICE_PADDING = 26;
const PRICE_CHARACTER_WIDTH = 9.5;

function usePriceWidth(): number {
  const { detail, inputContext } = useWizard();
  const highestPrice = detail.products.reduce(
    (price, { unitPrice }) =>
      Number(unitPrice) > Number(price) ? unitPrice : price,
    '0',
  );
  const priceLength = inputContext.formatters.formatPrice(
    highestPrice,
    inputContext.currency,
  ).length;

  return Math.max(
    MIN_PRICE_WIDTH,
    PRICE_PADDING + priceLength * PRICE_CHARACTER_WIDTH,
  );
}

export function useSaleColumns(): TableColumn[] {
  const { t } = useTranslation('balance');
  const priceWidth = usePriceWidth();
  return [
    { key: 'product', title: t('columns.product'), stretch: true },
    {
      key: 'quantity',
      title: t('columns.quantity'),
      width: 128,
      align: 'right',
      stretch: true,
    },
    {
      key: 'unitPrice',
      title: t('columns.unitPrice'),
      width: priceWidth,
      align: 'right',
      stretch: true,
    },
    {
      key: 'payment',
      title: t('columns.payment'),
      width: 120,
      align: 'right',
      stretch: true,
    },
    { key: 'amount', title: t('columns.amount'), width: 124, align: 'right' },
    { key: 'action', width: 48 },
  ];
}

export interface SaleGroupProps {
  model: SalesModel;
  group: SaleGroup;
  focusOrder: FocusOrder;
}

export function SaleTableRows({
  group,
  ...lineProps
}: SaleGroupProps): ReactNode {
  return (
    <DividedRows>
      {group.rows.map((row, lineIndex) => (
        <SaleTableRow
          key={row.id}
          row={row}
          lineIndex={lineIndex}
          {...lineProps}
        />
      ))}
    </DividedRows>
  );
}

function SaleTableRow(props: SaleLineProps): ReactNode {
  const { t } = useTranslation('balance');
  const { isShiftReadOnly } = useWizard();
  const { addRow } = useDraft();
  const columns = useSaleColumns();
  // A wider price column takes the icon's width, not the name's.
  const hasIcon = usePriceWidth() === MIN_PRICE_WIDTH;
  const line = useSaleLine(props);
  const { product } = props.row;
  const isFirstLine = props.lineIndex === 0;

  const addButton = !isShiftReadOnly && (
    <IconButton
      icon="plus"
      tone="accent"
      label={t('sales.addLineLabel', { name: product.name })}
      onPress={() => addRow(getSaleRowId(product.id, createId()))}
    />
  );
  const continuation = (
    <Row gap="md">
      <Column padding="sm">
        <Icon name="arrow-right-bottom" size={24} tone="secondary" />
      </Column>
      <Text variant="small" tone="secondary" numberOfLines={1}>
        {product.name}
      </Text>
    </Row>
  );

  return (
    <TableRow
      columns={columns}
      cells={{
        product: isFirstLine ? (
          <RowHeading
            category={hasIcon ? product.category : undefined}
            title={product.name}
          />
        ) : (
          continuation
        ),
        quantity: line.quantityInput,
        unitPrice: line.priceInput,
        payment: line.paymentSelect,
        amount: line.amountText,
        action: isFirstLine ? addButton : line.removeButton,
      }}
    >
      {line.notes}
    </TableRow>
  );
}
