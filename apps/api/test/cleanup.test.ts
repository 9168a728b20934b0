import { afterEach, beforeEach, expect, it } from 'vitest';

import { runCleanup } from '../src/features/cleanup/cleanup';
import { advanceDays } from './support/clock';
import { createOrganisationFixture } from './support/organisationFixture';
import { startTestServer, type TestServer } from './support/testServer';

let server: TestServer;
beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.stop());

async function countRowsAfterCleanup(table: string) {
  await runCleanup(server.dependencies);
  return server.dataSource.manager.count(table);
}

it.each([
  { table: 'rate_limits', retainedDayCount: 0 },
  { table: 'used_identity_tokens', retainedDayCount: 0 },
  { table: 'invites', retainedDayCount: 36 },
  { table: 'sessions', retainedDayCount: 89 },
])(
  'deletes a row of $table only after it has expired',
  async ({ table, retainedDayCount }) => {
    const organisation = await createOrganisationFixture(server);
    await organisation.createInvite();

    advanceDays(server, retainedDayCount);
    expect(await countRowsAfterCleanup(table)).toBe(1);

    advanceDays(server, 1);
    expect(await countRowsAfterCleanup(table)).toBe(0);
  },
);
