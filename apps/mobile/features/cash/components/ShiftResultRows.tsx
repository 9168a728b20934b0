import {
  type BalanceDetail,
  type BalanceSummary,
  calculateCashShortage,
} from '@forecount/domain';
import { Badge, DividedRows, ListRow, Text } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CashDifferenceBadge } from '@/components/CashDifferenceBadge';
import { useFormatters } from '@/formatting/useFormatters';
import { useUserName } from '@/workspace/useUserName';

import { listMultiShiftTotals } from '../models/shiftTotals';

/** Over or short for each shift, then in total for a person who worked several. */
export function ShiftResultRows({
  detail,
}: {
  detail: BalanceDetail;
}): ReactNode {
  const { t } = useTranslation('cash');
  const getUserName = useUserName();
  const { currency } = detail.station;
  const { shifts } = detail.summary;

  return (
    <DividedRows>
      {shifts.map((shift, index) => (
        <ShiftResultRow
          key={shift.shiftId}
          shift={shift}
          number={index + 1}
          currency={currency}
        />
      ))}
      {listMultiShiftTotals(shifts).map(({ userId, shiftCount, shortage }) => (
        <ListRow
          key={userId}
          testID="person-result"
          title={getUserName(userId)}
          subtitle={t('shifts.personTotal', { shiftCount })}
          trailing={
            <CashDifferenceBadge shortage={shortage} currency={currency} />
          }
        />
      ))}
    </DividedRows>
  );
}

interface ShiftResultRowProps {
  shift: BalanceSummary['shifts'][number];
  number: number;
  currency: string;
}

function ShiftResultRow({
  shift: { userId, cashExpected, cashCounted },
  number,
  currency,
}: ShiftResultRowProps): ReactNode {
  const { t } = useTranslation('cash');
  const { formatAmount } = useFormatters();
  const getUserName = useUserName();
  const expected = formatAmount(cashExpected, currency);

  return (
    <ListRow
      testID="shift-result"
      title={t('shifts.name', { number, name: getUserName(userId) })}
      trailing={
        cashCounted === null ? (
          <Badge tone="accent" label={t('shifts.open')} />
        ) : (
          <CashDifferenceBadge
            shortage={calculateCashShortage(cashExpected, cashCounted)}
            currency={currency}
          />
        )
      }
    >
      <Text variant="small" tone="secondary" tabular>
        {cashCounted === null
          ? t('shifts.expected', { expected })
          : t('shifts.counted', {
              expected,
              counted: formatAmount(cashCounted, currency),
            })}
      </Text>
    </ListRow>
  );
}
