import type { Balance } from '@forecount/domain';
import { Banner } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openBalanceWizard } from '@/features/balance/balanceRoutes';
import { useFormatters } from '@/formatting/useFormatters';

/** Offers the first of balances, because days are closed in date order. */
export function EarlierBalanceBanner({
  balances,
}: {
  balances: readonly Balance[];
}): ReactNode {
  const { t } = useTranslation('home');
  const { formatDate } = useFormatters();
  const [oldestBalance, ...laterBalances] = balances;
  if (!oldestBalance) {
    return null;
  }

  const { stationId, businessDate } = oldestBalance;
  const date = formatDate(businessDate, 'long');
  return (
    <Banner
      tone="warning"
      icon="calendar-clock-outline"
      title={t('earlier.title', { date })}
      message={
        laterBalances.length > 0 &&
        t('earlier.others', { count: laterBalances.length })
      }
      actions={[
        {
          label: t('earlier.action'),
          'aria-label': t('earlier.actionLabel', { date }),
          onPress: () => openBalanceWizard(stationId, businessDate),
        },
      ]}
    />
  );
}
