import {
  ENTITIES,
  expandBalanceStub,
  isBalanceStub,
  type Balance,
  type PulledChanges,
  type RecordBatch,
  type ResetReason,
} from '@forecount/domain';

import { storeAverageCosts } from './averageCosts';
import { deleteStubContent } from './balanceStubs';
import type { ClockMeasurement } from './CorrectedClock';
import { deferIndexes } from './deferredIndexes';
import { clearResolvedFailures } from './failedOps';
import { rebaseLocalChanges } from './localChanges';
import { hasAcknowledgedOps, settleAcknowledgedOps } from './opQueue';
import { deleteRecords, storeRecords } from './recordWrites';
import { finishReset, markRecordsReceived, startReset } from './reset';
import { updateSyncState } from './syncState';
import type { Transaction } from './transaction';

export interface PullPage {
  changes: PulledChanges['changes'];
  revokedIds?: PulledChanges['revokedIds'];
  cursor: string;
  hasMore: boolean;
  progress?: number;
  resetReason?: ResetReason;
  serverTime: string;
}

function hasChanges({ changes, revokedIds }: PullPage): boolean {
  return ENTITIES.some(
    (entity) => changes[entity]?.length || revokedIds?.[entity]?.length,
  );
}

async function storeServerChanges(
  tx: Transaction,
  { changes, revokedIds }: PullPage,
): Promise<void> {
  const pulledBalances = changes.balance ?? [];
  const stubs = pulledBalances.filter(isBalanceStub).map(expandBalanceStub);
  const fullBalances = pulledBalances.filter(
    (balance): balance is Balance => !isBalanceStub(balance),
  );
  const batch: RecordBatch = {
    ...changes,
    balance: [...fullBalances, ...stubs],
  };
  for (const entity of ENTITIES) {
    await storeRecords(tx, entity, batch[entity] ?? []);
    await deleteRecords(tx, entity, revokedIds?.[entity] ?? []);
  }
  await deleteStubContent(tx, stubs);
  if (changes.balanceEvent?.some((event) => event.resolvedAt !== null)) {
    await clearResolvedFailures(tx);
  }
}

/** Stores one page with its cursor. */
export async function storePullPage(
  tx: Transaction,
  page: PullPage,
  clockMeasurement?: ClockMeasurement,
): Promise<void> {
  const isLastPage = !page.hasMore;
  await deferIndexes(tx, isLastPage);
  await updateSyncState(tx, {
    ...clockMeasurement,
    cursor: page.cursor,
    downloadProgress: isLastPage ? null : (page.progress ?? 0),
    lastSyncAt: isLastPage ? page.serverTime : tx.syncState.lastSyncAt,
  });
  if (page.resetReason) {
    await startReset(tx, page.resetReason);
  }
  const { isResetting } = tx.syncState;
  const hasOpsToSettle = isLastPage && (await hasAcknowledgedOps(tx));
  if (!hasChanges(page) && !hasOpsToSettle && !isResetting) {
    return;
  }
  await rebaseLocalChanges(tx, async () => {
    await storeServerChanges(tx, page);
    if (isResetting) {
      await markRecordsReceived(tx, page.changes);
    }
    if (isResetting && isLastPage) {
      await finishReset(tx);
    }
    if (hasOpsToSettle) {
      await settleAcknowledgedOps(tx);
    }
  });
  if (isLastPage) {
    await storeAverageCosts(tx);
  }
}
