import { idSchema, type Member } from '@forecount/domain';
import { z } from 'zod';

import { HttpError } from '../../http/httpError';
import { hashText } from '../auth/hashing';

const ACCESS_VERSION_LENGTH = 22;

export interface Cursor {
  /** The device has every change up to this number, which can lie inside a commit. */
  changeNumber: number;
  /** The organisation's latest commit when the page was read. */
  commitId: string;
  accessVersion: string;
}

export interface ReceivedCursor extends Cursor {
  /** The commits of the device's pushes since the page was read. */
  pushCommitIds: string[];
}

const cursorPartsSchema = z.tuple(
  [
    z
      .string()
      .regex(/^\d{1,15}$/)
      .transform(Number),
    idSchema,
    z.string().length(ACCESS_VERSION_LENGTH),
  ],
  idSchema,
);

/** Hashes the fields that decide what a member reads, so a team change keeps the version. */
export function getAccessVersion({ userId, role, stationIds }: Member): string {
  return hashText([userId, role, ...stationIds.toSorted()].join()).slice(
    0,
    ACCESS_VERSION_LENGTH,
  );
}

export function encodeCursor({
  changeNumber,
  commitId,
  accessVersion,
}: Cursor): string {
  return Buffer.from(
    [changeNumber, commitId, accessVersion].join(':'),
  ).toString('base64url');
}

export function encodeCursorSuffix(pushCommitId: string): string {
  return `.${pushCommitId}`;
}

export function decodeCursor(text: string): ReceivedCursor {
  const [encodedCursor = '', ...suffixes] = text.split('.');
  const result = cursorPartsSchema.safeParse([
    ...Buffer.from(encodedCursor, 'base64url').toString().split(':'),
    ...suffixes,
  ]);
  if (!result.success) {
    throw new HttpError(
      'invalid_cursor',
      'query.since is not a cursor from a pull response',
    );
  }
  const [changeNumber, commitId, accessVersion, ...pushCommitIds] = result.data;
  return { changeNumber, commitId, accessVersion, pushCommitIds };
}
