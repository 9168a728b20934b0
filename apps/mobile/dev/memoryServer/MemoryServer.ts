import {
  createId,
  type Entity,
  type Membership,
  type OpResult,
  type RecordByEntity,
  type RecordEdit,
  type SyncOp,
} from '@forecount/domain';

import { HttpError } from './httpError';
import { changeMembership } from './members';
import type { Assignment, MemoryOrganisation } from './MemoryOrganisation';
import { createErrorResponse, handleRequest } from './router';
import { ServerState } from './ServerState';
import { pushOps } from './sync';

/** In "removed" mode, the sync routes return 403 membership_removed. */
export const SERVER_MODES = ['normal', 'slow', 'offline', 'removed'] as const;
export type ServerMode = (typeof SERVER_MODES)[number];

export const SLOW_RESPONSE_DELAY_MS = 3000;

function buildOps(
  organisation: MemoryOrganisation,
  edits: readonly RecordEdit[],
  createdAt: string,
): SyncOp[] {
  const lastOpIds = new Map<string, string>();
  return edits.map((edit) => {
    const storedOpId =
      lastOpIds.get(edit.recordId) ??
      organisation.getRecord(edit.entity, edit.recordId)?.lastOpId;
    const { baseOpId = storedOpId ?? null } = edit;
    const op = { payload: {}, ...edit, id: createId(), createdAt, baseOpId };
    lastOpIds.set(edit.recordId, op.id);
    return op;
  });
}

/** The Forecount API as a fetch function, with methods that set up its data directly. */
export class MemoryServer extends ServerState {
  private mode: ServerMode = 'normal';
  private lastTask: Promise<unknown> = Promise.resolve();

  readonly fetch: typeof fetch = async (input, init) => {
    const request = new Request(input, init);
    if (this.mode === 'slow') {
      await new Promise((resolve) =>
        setTimeout(resolve, SLOW_RESPONSE_DELAY_MS),
      );
    }
    if (this.mode === 'offline') {
      throw new TypeError('Network request failed');
    }
    if (this.mode === 'removed' && request.url.includes('/sync/')) {
      return createErrorResponse(new HttpError(403, 'membership_removed'));
    }
    return this.runExclusive(() => handleRequest(this, request));
  };

  getMode(): ServerMode {
    return this.mode;
  }

  setMode(mode: ServerMode): void {
    this.mode = mode;
  }

  /** Also replaces the role and stations of an existing member. */
  addMember(
    organisationId: string,
    userId: string,
    assignment: Assignment,
  ): Membership {
    return this.getOrganisation(organisationId).activateMember(
      this.getUser(userId),
      assignment,
    );
  }

  removeMember(organisationId: string, userId: string): void {
    const { member } = this.requireAccess(organisationId, userId);
    changeMembership(this, { ...member, status: 'removed' }, userId);
  }

  /** Makes every later request with an existing token fail with 401. */
  revokeSessions(): void {
    this.userIdsByToken.clear();
  }

  /** Applies edits as userId would from another device, and throws when one is rejected. */
  async pushEdits(
    organisationId: string,
    userId: string,
    edits: readonly RecordEdit[],
  ): Promise<void> {
    const results = await this.tryEdits(organisationId, userId, edits);
    const index = results.findIndex(({ outcome }) => outcome === 'rejected');
    const rejection = results[index];
    if (rejection) {
      throw new Error(
        `edits[${index}] was rejected with ${rejection.code}: ${rejection.message}`,
      );
    }
  }

  /** Like pushEdits, but returns the results. A rejected edit can set up a late entry. */
  tryEdits(
    organisationId: string,
    userId: string,
    edits: readonly RecordEdit[],
  ): Promise<OpResult[]> {
    return this.runExclusive(() => {
      const access = this.requireAccess(organisationId, userId);
      const sentAt = this.getTime();
      return pushOps(
        this,
        access,
        buildOps(access.organisation, edits, sentAt.toISOString()),
        sentAt,
      );
    });
  }

  /** Includes tombstones. */
  listRecords<E extends Entity>(
    organisationId: string,
    entity: E,
  ): RecordByEntity[E][] {
    return this.getOrganisation(organisationId).listRecords(entity);
  }

  /** Returns the function that restores the organisation to its present state. */
  createBackup(organisationId: string): () => void {
    const backup = this.getOrganisation(organisationId).createCopy();
    return () => {
      this.organisationsById.set(organisationId, backup.createCopy());
    };
  }

  /** Stands in for the real server's lock on the change counter. */
  private runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(task);
    this.lastTask = result.catch(() => undefined);
    return result;
  }
}
