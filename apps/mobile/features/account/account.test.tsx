import { createId } from '@forecount/domain';
import { buildStation } from '@forecount/domain/test/stationFixture';
import { Text } from '@forecount/ui';
import { screen } from '@testing-library/react-native';

import { renderApp, type SeededTestApp } from '@/test/renderApp';
import { createClient, getServerMembership } from '@/test/serverActions';
import { TEST_JPEG_BYTES } from '@/test/TestDevice';
import { fillField, pressButton, pressOption } from '@/test/userActions';
import { useUserName } from '@/workspace/useUserName';

const edits = [buildStation({ name: 'Rabat Centre' })];

function addSecondOrganisation({ server, users }: SeededTestApp) {
  const { organisation } = server.createOrganisation(
    users.owner.id,
    'Sahara Fuel',
  );
  const stationId = createId();
  server.addMember(organisation.id, users.manager.id, {
    role: 'clerk',
    stationIds: [stationId],
  });
  return server.pushEdits(organisation.id, users.owner.id, [
    buildStation({ name: 'Dakhla' }, stationId),
  ]);
}

async function deleteAccount(app: SeededTestApp) {
  await pressButton('Delete my account');
  await fillField('Type “delete” to confirm', 'Delete ');
  await pressButton('Delete permanently');
  await app.waitUntilIdle();
}

describe('settings', () => {
  it('renames the user', async () => {
    await renderApp({ login: 'clerk', route: '/settings', edits });

    await pressButton(/^Sara Alami/);
    await fillField('Full name', ' Sara Bennani ');
    await pressButton('Save');

    expect(await screen.findByText('Sara Bennani')).toBeOnTheScreen();
  });

  it('renames the organisation', async () => {
    await renderApp({ route: '/settings' });

    await pressButton(/^Atlas Stations/);
    await fillField('Organisation name', 'Atlas Energy');
    await pressButton('Save');

    expect(
      await screen.findByRole('button', { name: /^Atlas Energy/ }),
    ).toBeOnTheScreen();
  });

  it('switches to the stations and role of another organisation', async () => {
    const app = await renderApp({
      login: 'manager',
      route: '/settings',
      edits,
      beforeLaunch: addSecondOrganisation,
    });

    await pressButton('Switch organisation');
    await pressOption('Sahara Fuel Clerk');
    await app.waitUntilIdle();

    expect(screen.getByText('Dakhla')).toBeOnTheScreen();
    expect(screen.queryByRole('tab', { name: 'Teams' })).toBeNull();
  });

  it('opens Stations in a newly created second organisation', async () => {
    const app = await renderApp({ login: 'clerk', route: '/settings', edits });

    await pressButton('Create another organisation');
    await fillField('Organisation name', 'Alami Fuel');
    await pressButton('Create organisation');
    await app.waitUntilIdle();

    expect(app.getPathname()).toBe('/stations');
    expect(screen.getByText(/^No stations yet/)).toBeOnTheScreen();
  });
});

describe('deleting the account', () => {
  it('wipes the databases, photos, exports and token', async () => {
    const app = await renderApp({
      login: 'manager',
      route: '/settings',
      edits,
      beforeLaunch: addSecondOrganisation,
    });
    const [photoFiles] = app.device.photoFiles.values();
    await photoFiles?.writePhoto('photo', TEST_JPEG_BYTES);
    app.device.sharedFiles.push({ fileName: 'report.csv', content: '' });

    await pressButton('Delete account');
    await deleteAccount(app);

    expect(app.getPathname()).toBe('/sign-in');
    expect(app.device.databases.size).toBe(0);
    expect(await photoFiles?.hasPhoto('photo')).toBe(false);
    expect(app.device.sharedFiles).toEqual([]);
    expect(app.device.secureItems.size).toBe(0);
  });

  it('keeps the database of another user of the device', async () => {
    const app = await renderApp({ route: '/settings', edits });
    const expectedFileNames = [...app.device.databases.keys()];
    await pressButton('Sign out');
    await pressButton('Clerk');
    await app.waitUntilIdle();

    await app.navigate('/delete-account');
    await deleteAccount(app);

    expect([...app.device.databases.keys()]).toEqual(expectedFileNames);
  });

  it('wipes at the next 401 when the response was lost', async () => {
    const app = await renderApp({
      login: 'clerk',
      route: '/settings',
      edits,
      beforeLaunch({ device: { services } }) {
        const sendRequest = services.fetch;
        services.fetch = async (input, init) => {
          const response = await sendRequest(input, init);
          if (response.status === 204) {
            throw new TypeError('Network request failed');
          }
          return response;
        };
      },
    });

    await pressButton('Delete account');
    await deleteAccount(app);
    await app.waitForSync();

    expect(app.device.databases.size).toBe(0);
  });

  it('warns about unsent entries', async () => {
    const app = await renderApp({ login: 'manager', route: '/teams', edits });
    await app.setOnline(false);
    await pressButton('Add team');
    await fillField('Team name', 'Night');
    await pressButton('Save');
    await app.waitUntilIdle();

    await app.navigate('/delete-account');

    expect(screen.getByText('1 unsent entry would be lost')).toBeOnTheScreen();
  });

  it('is disabled for a sole owner', async () => {
    await renderApp({ route: '/delete-account' });

    expect(
      screen.getByRole('button', { name: 'Delete my account' }),
    ).toBeDisabled();
  });

  it('succeeds after a transfer of ownership', async () => {
    const app = await renderApp({ route: '/delete-account', edits });

    await pressButton(/^Hand over to a member/);
    await pressOption(/^Youssef Idrissi/);
    await pressButton('Make owner');
    await app.waitUntilIdle();
    await deleteAccount(app);

    expect(getServerMembership(app, 'manager').role).toBe('owner');
    expect(getServerMembership(app, 'owner').status).toBe('removed');
  });

  it('requires the name of the organisation to delete it', async () => {
    await renderApp({ route: '/delete-account' });

    await pressButton(/^Delete organisation/);
    await fillField('Type “Atlas Stations” to confirm', 'Atlas');

    expect(
      screen.getByRole('button', { name: 'Delete for everyone' }),
    ).toBeDisabled();
  });

  it('succeeds after deleting the organisation', async () => {
    const app = await renderApp({ route: '/settings', edits });
    await pressButton('Delete account');

    await pressButton(/^Delete organisation/);
    await fillField('Type “Atlas Stations” to confirm', 'atlas stations');
    await pressButton('Delete for everyone');
    await app.waitUntilIdle();
    expect(app.device.databases.size).toBe(0);
    await deleteAccount(app);

    expect(app.getPathname()).toBe('/sign-in');
  });

  it('shows "Former member" to the other members', async () => {
    let clerkId = '';
    function ClerkName() {
      return <Text>{useUserName()(clerkId)}</Text>;
    }
    const app = await renderApp({
      component: ClerkName,
      beforeLaunch({ users }) {
        clerkId = users.clerk.id;
      },
    });
    expect(screen.getByText('Sara Alami')).toBeOnTheScreen();

    await createClient(app, 'clerk').deleteAccount();
    await app.waitForSync();

    expect(screen.getByText('Former member')).toBeOnTheScreen();
  });
});
