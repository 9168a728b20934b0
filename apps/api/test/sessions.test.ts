import { afterAll, expect, it } from 'vitest';

import { hashText } from '../src/features/auth/hashing';
import { advanceDays } from './support/clock';
import { getOutcome } from './support/responses';
import { startTestServer } from './support/testServer';

const server = await startTestServer();
afterAll(server.stop);

it('stores the hash of a session token, not the token', async () => {
  const { token } = await server.signIn();

  const rows = JSON.stringify(
    await server.dataSource.query('SELECT * FROM sessions'),
  );

  expect(rows).toContain(hashText(token));
  expect(rows).not.toContain(token);
});

it.each(['Bearer unknown', 'Bearer', 'Basic YTpi'])(
  'refuses the Authorization header %j',
  async (header) => {
    const response = await server.api.get('/me').set('Authorization', header);

    expect(getOutcome(response)).toBe('401 unauthorized');
  },
);

it('signs out only the calling device', async () => {
  const tablet = await server.signIn();
  const phone = await server.signIn({ sub: tablet.subject });

  await tablet.api.delete('/auth/session').expect(204);

  expect(getOutcome(await tablet.api.get('/me'))).toBe('401 unauthorized');
  expect(getOutcome(await phone.api.get('/me'))).toBe('200');
});

it('expires a session that was unused for 90 days', async () => {
  const user = await server.signIn();

  advanceDays(server, 90);

  expect(getOutcome(await user.api.get('/me'))).toBe('401 unauthorized');
});

it('extends a session when it is used', async () => {
  const user = await server.signIn();
  advanceDays(server, 89);
  await user.api.get('/me').expect(200);

  advanceDays(server, 89);

  expect(getOutcome(await user.api.get('/me'))).toBe('200');
});
