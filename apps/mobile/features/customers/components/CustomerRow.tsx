import { AGEING_BUCKETS, calculateLimitExcess } from '@forecount/domain';
import type { CustomerAccount } from '@forecount/offline-store';
import {
  Avatar,
  Badge,
  type BadgeProps,
  ListRow,
  type ListRowProps,
  Row,
} from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/formatting/useFormatters';
import { usePermission } from '@/workspace/useMember';

import { AGEING_TONES } from '../models/ageingTones';

interface CustomerRowProps extends Pick<ListRowProps, 'onPress' | 'selected'> {
  account: CustomerAccount;
  currency: string;
}

export function CustomerRow({
  account,
  currency,
  ...rowProps
}: CustomerRowProps): ReactNode {
  const { t } = useTranslation('customers');
  const { formatAmount } = useFormatters();
  const hasFullHistory = usePermission('read_all_balances');
  const { name, amountOwed, creditLimit, ageing } = account;
  const amount = formatAmount(amountOwed, currency);
  const limitText =
    creditLimit === null
      ? t('noLimit')
      : t('limit', { amount: formatAmount(creditLimit, currency) });

  const badges: BadgeProps[] = [];
  const oldestBucket = AGEING_BUCKETS.filter((bucket) => ageing[bucket] > 0).at(
    -1,
  );
  if (amountOwed < 0) {
    badges.push({ label: t('amountPrepaid'), tone: 'positive' });
  }
  if (calculateLimitExcess(account) > 0) {
    badges.push({
      label: t('overLimit'),
      tone: 'negative',
      icon: 'alert-outline',
    });
  }
  if (hasFullHistory && oldestBucket && oldestBucket !== 'under30') {
    badges.push({
      label: t(`ageing.${oldestBucket}`),
      tone: AGEING_TONES[oldestBucket],
      icon: 'clock-outline',
    });
  }

  return (
    <ListRow
      {...rowProps}
      aria-label={[
        name,
        amount,
        limitText,
        ...badges.map(({ label }) => label),
      ].join(', ')}
      leading={<Avatar name={name} />}
      title={name}
      subtitle={
        badges.length === 0 ? (
          limitText
        ) : (
          <Row gap="xs" wrap>
            {badges.map((badge) => (
              <Badge key={badge.label} {...badge} />
            ))}
          </Row>
        )
      }
      trailing={amount}
    />
  );
}
