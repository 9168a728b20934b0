import type { Balance } from '../records/balance';
import type { RejectionCode } from './protocol';

/** Thrown by a handler to reject its op. message names fields and ids, never figures. */
export class OpRejection extends Error {
  readonly code: RejectionCode;

  constructor(code: RejectionCode, message: string) {
    super(message);
    this.name = 'OpRejection';
    this.code = code;
  }
}

/** Rejects an entry that is then kept as a late entry of balance. */
export class ClosedBalanceRejection extends OpRejection {
  readonly balance: Balance;
  /** The validated payload; null for a deletion. */
  readonly payload: Record<string, unknown> | null;

  constructor(balance: Balance, payload: Record<string, unknown> | null) {
    super('balance_closed', `balance ${balance.id} is closed`);
    this.balance = balance;
    this.payload = payload;
  }
}
