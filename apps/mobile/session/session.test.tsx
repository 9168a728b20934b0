import { buildStation } from '@forecount/domain/test/stationFixture';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { renderApp } from '@/test/renderApp';
import { pressButton } from '@/test/userActions';

const edits = [buildStation({ name: 'Rabat Centre' })];
const REMOVAL_NOTICE = 'You were removed from Atlas Stations';

it('opens Home after signing in', async () => {
  const app = await renderApp({ login: null, edits });

  await pressButton('Manager');

  expect(await screen.findByText('Rabat Centre')).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/');
});

it('asks to try again when the server is unreachable at sign-in', async () => {
  const app = await renderApp({ login: null });
  await app.setOnline(false);

  await pressButton('Owner');

  expect(
    await screen.findByText(/Check your connection and try again/),
  ).toBeOnTheScreen();
});

it('starts offline with the stored session and data', async () => {
  const app = await renderApp({ edits });
  await app.setOnline(false);

  await app.restart();

  expect(screen.getByText('Rabat Centre')).toBeOnTheScreen();
});

it('stores the token only in secure storage', async () => {
  const app = await renderApp();

  const token = app.device.secureItems.get('sessionToken');
  const items = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

  expect(token).toEqual(expect.any(String));
  expect(JSON.stringify(items)).not.toContain(token);
});

it('returns to Sign-in after a 401 and keeps the database', async () => {
  const app = await renderApp({ edits });

  app.server.revokeSessions();
  await app.waitForSync();

  expect(screen.getByText('Your session has ended')).toBeOnTheScreen();
  expect(app.device.secureItems.size).toBe(0);
  expect(app.device.databases.size).toBe(1);
});

it('deletes the token and the cached server queries at sign-out, even offline', async () => {
  const app = await renderApp({ route: '/settings' });
  await app.setOnline(false);

  await pressButton('Sign out');
  await app.waitForSync();

  const cache = JSON.parse(
    (await AsyncStorage.getItem('serverQueries')) ?? 'null',
  );
  expect(app.getPathname()).toBe('/sign-in');
  expect(app.device.secureItems.size).toBe(0);
  expect(cache?.clientState.queries ?? []).toEqual([]);
});

it('wipes the organisation of a removed member and says why', async () => {
  const app = await renderApp({ login: 'clerk', edits });

  app.server.removeMember(app.organisationId, app.users.clerk.id);
  await app.waitForSync();

  expect(screen.getByText(REMOVAL_NOTICE)).toBeOnTheScreen();
  expect(app.device.databases.size).toBe(0);
});

it('wipes at the next sign-in when the removal happened while signed out', async () => {
  const app = await renderApp({ login: 'clerk', edits });
  app.server.revokeSessions();
  await app.waitForSync();
  app.server.removeMember(app.organisationId, app.users.clerk.id);

  await pressButton('Clerk');
  await app.waitUntilIdle();

  expect(screen.getByText(REMOVAL_NOTICE)).toBeOnTheScreen();
  expect(app.device.databases.size).toBe(0);
});
