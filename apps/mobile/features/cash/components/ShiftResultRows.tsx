import { type BalanceDetail, calculateCashShortage } from '@forecount/domain';
import { Avatar, Badge, DividedRows, ListRow } from '@forecount/ui';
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
  const { formatAmount } = useFormatters();
  const getUserName = useUserName();
  const { currency } = detail.station;
  const { shifts } = detail.summary;

  return (
    <DividedRows>
      {shifts.map(({ shiftId, userId, cashExpected, cashCounted }, index) => (
        <ListRow
          key={shiftId}
          testID="shift-result"
          leading={<Avatar name={getUserName(userId)} />}
          title={t('shifts.name', {
            number: index + 1,
            name: getUserName(userId),
          })}
          subtitle={t(
            cashCounted === null ? 'shifts.expected' : 'shifts.counted',
            {
              expected: formatAmount(cashExpected, currency),
              counted: formatAmount(cashCounted ?? 0, currency),
            },
          )}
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
        />
      ))}
      {listMultiShiftTotals(shifts).map(({ userId, shiftCount, shortage }) => (
        <ListRow
          key={userId}
          testID="person-result"
          icon="sigma"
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
