import type { InvitePreview } from '@forecount/api-client';
import {
  buildInviteCode,
  normalizeInviteCode,
  sortByKey,
} from '@forecount/domain';

import { HttpError } from './httpError';
import type { ServerState, StoredInvite } from './ServerState';

const MAX_WRONG_CODE_COUNT = 10;
const WRONG_CODE_WINDOW_MS = 3_600_000;

export function generateInviteCode(): string {
  return buildInviteCode((length) => Math.floor(Math.random() * length));
}

/** Lists the invites that are not used, revoked or expired, newest first. */
export function listOpenInvites(state: ServerState): StoredInvite[] {
  const now = state.getTime().toISOString();
  return state.invites
    .filter(
      (invite) =>
        invite.usedBy === null && !invite.isRevoked && invite.expiresAt > now,
    )
    .reverse();
}

/** Finds an invite by its code as typed, and limits each user's wrong codes. */
export function requireInvite(
  state: ServerState,
  userId: string,
  typedCode: string,
): StoredInvite {
  const now = state.getTime().getTime();
  const wrongCodeTimes = (
    state.wrongCodeTimesByUserId.get(userId) ?? []
  ).filter((time) => time > now - WRONG_CODE_WINDOW_MS);
  if (wrongCodeTimes.length >= MAX_WRONG_CODE_COUNT) {
    const retryAfterMs =
      Math.min(...wrongCodeTimes) + WRONG_CODE_WINDOW_MS - now;
    throw new HttpError(429, 'rate_limited', {
      retryAfterSeconds: Math.ceil(retryAfterMs / 1000),
    });
  }
  const code = normalizeInviteCode(typedCode);
  const invite = state.invites.find((candidate) => candidate.code === code);
  if (!invite) {
    state.wrongCodeTimesByUserId.set(userId, [...wrongCodeTimes, now]);
    throw new HttpError(404, 'invite_not_found');
  }
  return invite;
}

export function describeInvite(
  state: ServerState,
  invite: StoredInvite,
): InvitePreview {
  const { code, role, expiresAt } = invite;
  const organisation = state.getOrganisation(invite.organisationId);
  const stations = organisation
    .listRecords('station')
    .filter(({ id }) => invite.stationIds.includes(id))
    .map(({ id, name }) => ({ id, name }));
  return {
    code,
    role,
    expiresAt,
    organisation: {
      id: organisation.id,
      name: organisation.getOrganisation().name,
    },
    stations: sortByKey(stations, ({ name }) => name),
  };
}
