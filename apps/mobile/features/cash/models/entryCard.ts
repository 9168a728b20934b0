import type { BalanceDetail } from '@forecount/domain';

/** The props of a card that lists and edits one kind of entry of a day. */
export interface EntryCardProps {
  detail: BalanceDetail;
  /** The shift of new entries. When undefined, the day's open shift is used. */
  shiftId?: string | null;
  /** A closed balance is always read-only. */
  isReadOnly?: boolean;
}
