import type { BalanceStatus } from '@forecount/domain';
import { Badge, type Tone } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

type DisplayStatus = BalanceStatus | 'approved' | 'not_started';

/** Null or undefined when the date has no balance. */
type BalanceState =
  | { status: BalanceStatus; approvedAt?: string | null }
  | null
  | undefined;

const STATUS_TONES: Record<DisplayStatus, Tone> = {
  not_started: 'secondary',
  draft: 'accent',
  closed: 'secondary',
  reopened: 'warning',
  approved: 'positive',
};

export function getDisplayStatus(balance: BalanceState): DisplayStatus {
  if (!balance) {
    return 'not_started';
  }
  return balance.approvedAt ? 'approved' : balance.status;
}

export function BalanceStatusBadge({
  balance,
}: {
  balance: BalanceState;
}): ReactNode {
  const { t } = useTranslation();
  const status = getDisplayStatus(balance);
  return (
    <Badge label={t(`balanceStatuses.${status}`)} tone={STATUS_TONES[status]} />
  );
}
