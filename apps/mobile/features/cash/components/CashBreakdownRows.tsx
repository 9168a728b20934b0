import { calculateExpectedCash, type CashBreakdown } from '@forecount/domain';
import { Divider, KeyValueRow } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/formatting/useFormatters';

import { listCashTerms, prependSign } from '../models/cashTerms';

interface CashBreakdownRowsProps {
  cash: CashBreakdown;
  currency: string;
}

/** The sum of expected cash, line by line. The parent sets the gap between rows. */
export function CashBreakdownRows({
  cash,
  currency,
}: CashBreakdownRowsProps): ReactNode {
  const { t } = useTranslation('cash');
  const { formatAmount } = useFormatters();

  return (
    <>
      {listCashTerms(cash).map(({ key, sign, amount }) => (
        <KeyValueRow
          key={key}
          label={t(`breakdown.${key}`)}
          value={prependSign(sign, formatAmount(amount, currency))}
        />
      ))}
      <Divider />
      <KeyValueRow
        testID="cash-expected"
        label={t('breakdown.expected')}
        value={formatAmount(calculateExpectedCash(cash), currency)}
      />
    </>
  );
}
