import { buildStation } from '@forecount/domain/test/stationFixture';
import { screen } from '@testing-library/react-native';

import { TEST_LOGINS } from '@/dev/testLogins';
import { renderApp } from '@/test/renderApp';
import { createClient, createInvite } from '@/test/serverActions';
import { fillField, pressButton, pressOption } from '@/test/userActions';

const edits = [buildStation({ name: 'Rabat Centre' })];
const EIGHT_DAYS_MS = 8 * 24 * 3_600_000;

describe('managing invites', () => {
  it('creates an invite whose code can be copied and shared', async () => {
    const app = await renderApp({ route: '/teams', edits });

    await pressButton('Invite someone');
    await pressOption('Manager');
    await fillField('Email (optional)', ' Nadia@Example.com ');
    await pressButton('Create invite');
    await pressButton('Copy');
    await pressButton('Share');
    await app.waitUntilIdle();

    const [invite] = await createClient(app).listInvites(app.organisationId);
    expect(invite).toMatchObject({
      role: 'manager',
      email: 'nadia@example.com',
      code: app.device.clipboardText,
    });
    expect(app.device.sharedMessages).toEqual([
      expect.stringContaining(`forecount://invite/${invite?.code}`),
    ]);
  });

  it('keeps the form when the server is unreachable', async () => {
    const app = await renderApp({ route: '/teams', edits });
    await app.setOnline(false);

    await pressButton('Invite someone');
    await fillField('Email (optional)', 'nadia@example.com');
    await pressButton('Create invite');

    expect(await screen.findByText(/can’t reach the server/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('nadia@example.com')).toBeOnTheScreen();
  });

  it('revokes an invite', async () => {
    await renderApp({ route: '/teams', edits, beforeLaunch: createInvite });

    await pressButton(/^Clerk · Rabat Centre/);
    await pressButton('Revoke invite');
    await pressButton('Revoke');

    expect(await screen.findByText('No open invites')).toBeOnTheScreen();
  });

  it('names the author instead of the code of another user’s invite', async () => {
    await renderApp({
      login: 'manager',
      route: '/teams',
      edits,
      beforeLaunch: createInvite,
    });

    await pressButton(/^Clerk · Rabat Centre/);

    expect(screen.getByText(/^Only Amina Benali/)).toBeOnTheScreen();
  });
});

describe('accepting an invite', () => {
  it('opens Home after accepting a pasted message', async () => {
    const app = await renderApp({ login: 'newUser', edits });
    const { code } = await createInvite(app);

    await pressButton('I have an invite code');
    await fillField('Invite code', `Join us: forecount://invite/${code}`);
    await pressButton('Accept invite');
    await app.waitUntilIdle();

    expect(app.getPathname()).toBe('/');
    expect(screen.getByText('Rabat Centre')).toBeOnTheScreen();
  });

  it('previews an invite to the verified email after sign-in', async () => {
    const app = await renderApp({ login: null, edits });
    await createInvite(app, { email: TEST_LOGINS.newUser.email });

    await pressButton('New user');
    await app.waitUntilIdle();

    expect(app.getPathname()).toBe('/invite');
    for (const text of ['Atlas Stations', 'Rabat Centre', 'Clerk']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('still offers a postponed invite on Create organisation', async () => {
    const app = await renderApp({
      login: 'newUser',
      edits,
      beforeLaunch: (seededApp) =>
        createInvite(seededApp, { email: TEST_LOGINS.newUser.email }),
    });

    await pressButton('Not now');
    await app.waitUntilIdle();

    expect(app.getPathname()).toBe('/create-organisation');
    expect(screen.getByText('Invite from Atlas Stations')).toBeOnTheScreen();
  });

  it('keeps a link opened before sign-in, across a restart', async () => {
    const app = await renderApp({ login: null, edits });
    const { code } = await createInvite(app);
    await app.restart(`/invite/${code}`);
    expect(app.getPathname()).toBe('/sign-in');

    await app.restart();
    await pressButton('New user');

    expect(await screen.findByText('Accept invite')).toBeOnTheScreen();
  });

  it.each(['restart', 'navigate'] as const)(
    'switches to the organisation of a link opened by %s',
    async (method) => {
      const app = await renderApp({
        login: 'newUser',
        route: '/settings',
        edits,
        beforeLaunch: ({ server }) =>
          server.createOrganisation(
            server.createUser(TEST_LOGINS.newUser).id,
            'Sahara Fuel',
          ),
      });
      const { code } = await createInvite(app);

      await app[method](`/invite/${code}`);
      await pressButton('Accept invite');
      await app.waitUntilIdle();

      expect(app.getPathname()).toBe('/');
      expect(screen.getByText('Rabat Centre')).toBeOnTheScreen();
      expect(
        screen.getAllByLabelText('Main navigation', {
          includeHiddenElements: true,
        }),
      ).toHaveLength(1);
    },
  );

  it('reports a wrong code', async () => {
    await renderApp({ login: 'newUser', route: '/invite' });

    await fillField('Invite code', 'aaa aaa');

    expect(await screen.findByText(/code is not right/)).toBeOnTheScreen();
  });

  it('reports an expired code', async () => {
    const app = await renderApp({ login: 'newUser', route: '/invite', edits });
    const { code } = await createInvite(app);
    jest.setSystemTime(Date.now() + EIGHT_DAYS_MS);

    await fillField('Invite code', code);

    expect(await screen.findByText(/code has expired/)).toBeOnTheScreen();
  });

  it('reports the wait after ten wrong codes', async () => {
    const app = await renderApp({ login: 'newUser', route: '/invite' });

    for (const character of 'ACDEFGHJKMN') {
      await fillField('Invite code', character.repeat(6));
      await app.waitUntilIdle();
    }

    expect(screen.getByText(/Try again in 60 minutes/)).toBeOnTheScreen();
  });
});
