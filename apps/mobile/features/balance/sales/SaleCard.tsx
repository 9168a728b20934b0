import { createId } from '@forecount/domain';
import { Card, Column, Divider, Row, Text } from '@forecount/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ProductIcon } from '@/components/ProductIcon';

import { InlineLink } from '../components/InlineLink';
import { useDraft } from '../draft/useDraft';
import { useWizard } from '../hooks/useWizard';
import { getSaleRowId } from './saleRows';
import type { SaleGroupProps } from './SaleTableRows';
import { useSaleLine, type SaleLineProps } from './useSaleLine';

export function SaleCard({ group, ...lineProps }: SaleGroupProps): ReactNode {
  const { t } = useTranslation('balance');
  const { isShiftReadOnly } = useWizard();
  const { addRow } = useDraft();
  const { product, rows } = group;

  return (
    <Card>
      {rows.map((row, lineIndex) => (
        <SaleCardLine
          key={row.id}
          row={row}
          lineIndex={lineIndex}
          {...lineProps}
        />
      ))}
      {!isShiftReadOnly && (
        <InlineLink
          icon="plus"
          label={t('sales.addLine')}
          aria-label={t('sales.addLineLabel', { name: product.name })}
          onPress={() => addRow(getSaleRowId(product.id, createId()))}
        />
      )}
    </Card>
  );
}

function SaleCardLine(props: SaleLineProps): ReactNode {
  const { t } = useTranslation(['balance', 'common']);
  const { formatters, currency } = props.model.context;
  const { product } = props.row;
  const line = useSaleLine(props, `${currency} / ${product.unit}`);
  const { unitPrice } = line.sale;
  const [isEditingPrice, setIsEditingPrice] = useState(unitPrice === null);
  const isFirstLine = props.lineIndex === 0;

  return (
    <>
      {!isFirstLine && <Divider />}
      <Row gap="md">
        {isFirstLine && <ProductIcon category={product.category} />}
        <Row flex={1} gap="sm" justify="flex-end" wrap>
          <Column style={styles.titles}>
            {isFirstLine && (
              <Text variant="bodyStrong" numberOfLines={3}>
                {product.name}
              </Text>
            )}
            {!isEditingPrice && unitPrice !== null && (
              <Row gap="sm" wrap>
                <Text variant="small" tone="secondary" tabular>
                  {formatters.formatUnitPrice(
                    unitPrice,
                    currency,
                    product.unit,
                  )}
                </Text>
                {!props.row.isReadOnly && (
                  <InlineLink
                    label={t('common:actions.edit')}
                    aria-label={t('sales.editPrice', { name: line.lineName })}
                    onPress={() => setIsEditingPrice(true)}
                  />
                )}
              </Row>
            )}
          </Column>
          {line.amountText}
        </Row>
        {!isFirstLine && line.removeButton}
      </Row>
      {isEditingPrice && line.priceInput}
      <Row gap="md">
        <Column flex={4}>{line.quantityInput}</Column>
        <Column flex={3}>{line.paymentSelect}</Column>
      </Row>
      {line.notes}
    </>
  );
}

const styles = StyleSheet.create({
  // An amount of ten digits wraps below the titles.
  titles: { flexBasis: 128, flexGrow: 1 },
});
