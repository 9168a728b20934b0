import { randomUUID } from 'node:crypto';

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
export async function createServerUser() {
  const subject = randomUUID();
  const identity = {
    subject,
    name: 'Karim Tazi',
    email: `${subject}@forecount.example`,
  };
  const { identityToken } = await requestJson(
    '/dev/identity-token',
    undefined,
    identity,
  );
  const { token } = await requestJson('/auth/session', undefined, {
    provider: 'google',
    identityToken,
  });
  const { organisation } = await requestJson('/organisations', token, {
    name: 'Sahara Fuel',
  });

  return {
    subject,
    pushRecord(entity: string, payload: object) {
      const createdAt = new Date().toISOString();
      const op = {
        id: randomUUID(),
        recordId: randomUUID(),
        op: 'upsert',
        entity,
        payload,
        createdAt,
      };
      return requestJson(
        `/sync/push?organisationId=${organisation.id}&sentAt=${createdAt}`,
        token,
        [op],
      );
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
