import {
  buildStation,
  STATION_ID,
} from '@forecount/domain/test/stationFixture';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { TEST_LOGINS } from '@/dev/testLogins';
import { renderApp } from '@/test/renderApp';
import { createClient } from '@/test/serverActions';
import { fillField, pressButton } from '@/test/userActions';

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

describe('after the account is deleted on another device', () => {
  it('wipes at the next sync and says why', async () => {
    const app = await renderApp({ login: 'clerk', edits });

    await createClient(app, 'clerk').deleteAccount();
    await app.waitForSync();

    expect(screen.getByText('Your account was deleted')).toBeOnTheScreen();
    expect(app.device.secureItems.size).toBe(0);
    expect(app.device.databases.size).toBe(0);
  });

  it('wipes at the next launch', async () => {
    const app = await renderApp({ login: 'clerk', edits });

    await createClient(app, 'clerk').deleteAccount();
    await app.restart();

    expect(app.device.databases.size).toBe(0);
  });
});

it('resends the entries of a user who was lost in a restore and is invited again', async () => {
  const app = await renderApp({ login: null, edits });
  const { server, organisationId } = app;
  async function joinAndSignIn() {
    const { id } = server.createUser(TEST_LOGINS.newUser);
    server.addMember(organisationId, id, {
      role: 'clerk',
      stationIds: [STATION_ID],
    });
    await pressButton('New user');
    await app.waitUntilIdle();
    return id;
  }
  const restoreBackup = server.createBackup(organisationId);
  await joinAndSignIn();
  await app.navigate('/expenses');
  await pressButton('Add expense');
  await fillField('Amount', '12');
  await pressButton('Save');
  await app.waitForSync();

  restoreBackup();
  server.revokeSessions();
  server.usersBySubject.delete(TEST_LOGINS.newUser.subject);
  await app.waitForSync();
  const newUserId = await joinAndSignIn();

  expect(app.listServerRecords('expense')).toMatchObject([
    { amount: 1200, createdBy: newUserId },
  ]);
});

it('still wipes after a removal when secure storage could not be read', async () => {
  const app = await renderApp({ login: 'clerk', edits });
  jest
    .spyOn(app.device.services.secureStorage, 'getItem')
    .mockRejectedValue(new Error('decryption failed'));
  await app.restart();
  app.server.removeMember(app.organisationId, app.users.clerk.id);

  await pressButton('Clerk');
  await app.waitUntilIdle();

  expect(app.device.databases.size).toBe(0);
});
