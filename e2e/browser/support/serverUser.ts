import { randomUUID } from 'node:crypto';

import type { RecordEdit, Role } from '@forecount/domain';
import { expect } from '@playwright/test';

import { apiUrl } from './environment';

async function requestJson(path: string, token?: string, body?: unknown) {
  const response = await fetch(apiUrl + path, {
    method: body ? 'POST' : 'GET',
    headers: {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(
      `${path} answered ${response.status}: ${await response.text()}`,
    );
  }
  return response.json();
}

/** Creates a user with their own organisation through the API. Pass subject to signInAsUniqueUser. */
export async function createServerUser({
  name = 'Karim Tazi',
  organisationName = 'Sahara Fuel',
} = {}) {
  const subject = randomUUID();
  const identity = {
    subject,
    name,
    email: `${subject}@forecount.example`,
  };
  const { identityToken } = await requestJson(
    '/dev/identity-token',
    undefined,
    identity,
  );
  const { token, user } = await requestJson('/auth/session', undefined, {
    provider: 'google',
    identityToken,
  });
  const { organisation } = await requestJson('/organisations', token, {
    name: organisationName,
  });

  /** Returns each edit's rejection code, else its outcome. */
  async function pushEdits(edits: RecordEdit[]) {
    const createdAt = new Date().toISOString();
    const { results }: { results: { outcome: string; code?: string }[] } =
      await requestJson(
        `/sync/push?organisationId=${organisation.id}&sentAt=${createdAt}`,
        token,
        edits.map((edit) => ({ id: randomUUID(), createdAt, ...edit })),
      );
    return results.map((result) => result.code ?? result.outcome);
  }

  return {
    subject,
    userId: user.id as string,
    pushEdits,
    /** Pushes the edits of a test's setup, and fails unless all are applied. */
    async saveEdits(edits: RecordEdit[]) {
      expect(await pushEdits(edits)).toEqual(edits.map(() => 'applied'));
    },
    async createInvite(role: Role, stationIds: string[]) {
      const { code } = await requestJson('/invites', token, {
        organisationId: organisation.id,
        role,
        stationIds,
      });
      return code as string;
    },
    async listRecords(entity: string) {
      const { changes } = await requestJson(
        `/sync/pull?organisationId=${organisation.id}`,
        token,
      );
      return changes[entity] ?? [];
    },
  };
}
