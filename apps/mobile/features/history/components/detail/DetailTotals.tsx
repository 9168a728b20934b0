import { type BalanceDetail, calculateNetResult } from '@forecount/domain';
import { Column, Figure, Row, Text, type Tone } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/formatting/useFormatters';

const MIN_COLUMN_WIDTH = 136;

export function DetailTotals({ detail }: { detail: BalanceDetail }): ReactNode {
  const { t } = useTranslation('history');
  const { formatAmount } = useFormatters();
  const { totals, station } = detail;
  const netResult = calculateNetResult(totals);

  function renderTotal(
    name: 'sales' | 'expenses' | 'netResult',
    amount: number,
    tone?: Tone,
  ): ReactNode {
    return (
      <Column gap="xs" style={{ flexGrow: 1, minWidth: MIN_COLUMN_WIDTH }}>
        <Text variant="overline">
          {t(`totals.${name}`, { currency: station.currency })}
        </Text>
        <Figure
          size="medium"
          value={formatAmount(amount, station.currency)}
          tone={tone}
        />
      </Column>
    );
  }

  return (
    <Row gap="md" align="flex-start" wrap>
      {renderTotal('sales', totals.totalSales)}
      {renderTotal('expenses', totals.totalExpenses)}
      {renderTotal(
        'netResult',
        netResult,
        netResult < 0 ? 'negative' : 'positive',
      )}
    </Row>
  );
}
