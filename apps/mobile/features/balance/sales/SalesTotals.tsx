import { BarListRow, Card, Column, Divider, Figure, Text } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useDraftEntries } from '../draft/useDraft';
import { calculateSalesTotals, type SalesModel } from './salesModel';

export function SalesTotalsCard({ model }: { model: SalesModel }): ReactNode {
  const { t } = useTranslation(['balance', 'common']);
  const { formatters, currency } = model.context;
  const totals = calculateSalesTotals(model, useDraftEntries());
  const { totalAmount } = totals;

  return (
    <Card title={t('sales.total')} testID="sales-totals">
      <Figure
        value={formatters.formatAmount(totalAmount, currency)}
        unit={currency}
      />
      {totals.amountsByMethod.map(({ paymentMethod, amount }) => (
        <BarListRow
          key={paymentMethod}
          label={t(`common:paymentMethods.${paymentMethod}`)}
          value={formatters.formatAmount(amount, currency)}
          ratio={totalAmount > 0 ? amount / totalAmount : 0}
        />
      ))}
      <Divider />
      <Column gap="xs">
        {model.nozzleGroups.length > 0 && (
          <Text variant="small" tone="secondary">
            {t('meters.progress', {
              readCount: totals.readNozzleCount,
              count: model.nozzleGroups.length,
            })}
          </Text>
        )}
        {model.saleGroups.length > 0 && (
          <Text variant="small" tone="secondary">
            {t('sales.progress', {
              enteredCount: totals.enteredProductCount,
              count: model.saleGroups.length,
            })}
          </Text>
        )}
      </Column>
    </Card>
  );
}

export function SalesFooterTotal({ model }: { model: SalesModel }): ReactNode {
  const { t, formatters, currency } = model.context;
  const { totalAmount } = calculateSalesTotals(model, useDraftEntries());

  return (
    <>
      <Text variant="caption" tone="secondary">
        {t('sales.total')}
      </Text>
      <Figure
        size="small"
        value={formatters.formatAmount(totalAmount, currency)}
        unit={currency}
      />
    </>
  );
}
