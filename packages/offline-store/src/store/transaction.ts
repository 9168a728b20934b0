import type { Entity } from '@forecount/domain';

import type { DatabaseSession } from '../database/Database';
import type { SyncState } from '../database/schema';
import type { QueryContext } from '../queries/queryContext';
import type { CorrectedClock } from './CorrectedClock';
import type { PhotoFiles } from './photoFiles';

/** "syncOp" covers the queue and the failed entries. */
export type ChangeTopic = Entity | 'syncOp' | 'photoUpload' | 'localValue';

/** The first parameter of every function that writes to the database. */
export interface Transaction extends QueryContext, DatabaseSession {
  clock: CorrectedClock;
  photoFiles: PhotoFiles;
  /** Includes the changes of this transaction; set it with updateSyncState. */
  syncState: SyncState;
  /** Published to subscribers after the commit. */
  changedTopics: Set<ChangeTopic>;
  /** When true at the commit, the store refuses every later transaction. */
  isWiped: boolean;
}
