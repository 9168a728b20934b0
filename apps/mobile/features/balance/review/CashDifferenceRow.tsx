import { calculateCashShortage } from '@forecount/domain';
import { KeyValueRow } from '@forecount/ui';
import type { ReactNode } from 'react';

import { CashDifferenceBadge } from '@/components/CashDifferenceBadge';

import { useWizard } from '../hooks/useWizard';

interface CashDifferenceRowProps {
  cashExpected: number;
  /** Null until a valid amount is typed. */
  cashCounted: number | null;
}

export function CashDifferenceRow({
  cashExpected,
  cashCounted,
}: CashDifferenceRowProps): ReactNode {
  const { t, currency } = useWizard().inputContext;
  if (cashCounted === null) {
    return null;
  }
  const shortage = calculateCashShortage(cashExpected, cashCounted);
  return (
    <KeyValueRow
      testID="cash-difference"
      label={t('review.difference')}
      value={<CashDifferenceBadge shortage={shortage} currency={currency} />}
    />
  );
}
