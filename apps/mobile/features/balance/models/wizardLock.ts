import {
  canReadBalance,
  hasPermission,
  type BalanceDetail,
  type Member,
} from '@forecount/domain';

/** Why a day cannot be edited. */
export type WizardLock =
  | 'closed'
  | 'unreadable'
  | 'futureDate'
  | 'pastDate'
  | 'archivedStation'
  | 'noProducts';

interface WizardDates {
  today: string;
  /** The business date when the wizard opened. It stays editable after midnight. */
  openedOn: string;
}

export function getWizardLock(
  { balance, businessDate, station, products }: BalanceDetail,
  member: Member,
  { today, openedOn }: WizardDates,
): WizardLock | null {
  if (balance) {
    if (!canReadBalance(member, balance)) {
      return 'unreadable';
    }
    return balance.status === 'closed' ? 'closed' : null;
  }
  if (businessDate > today) {
    return 'futureDate';
  }
  if (station.archived) {
    return 'archivedStation';
  }
  if (businessDate < openedOn && !hasPermission(member, 'manage_balances')) {
    return 'pastDate';
  }
  return products.every((product) => product.archived) ? 'noProducts' : null;
}
