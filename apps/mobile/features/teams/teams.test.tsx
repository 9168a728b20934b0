import { createId } from '@forecount/domain';
import {
  buildStation,
  buildUpsert,
  STATION_ID,
} from '@forecount/domain/test/stationFixture';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { renderApp, type SeededTestApp } from '@/test/renderApp';
import { createClient, getServerMembership } from '@/test/serverActions';
import {
  fillField,
  pressButton,
  pressOption,
  selectOption,
} from '@/test/userActions';

const SOUTH_ID = createId();
const TEAM_ID = createId();
const edits = [
  buildStation(),
  buildStation({ name: 'South' }, SOUTH_ID),
  buildUpsert('team', { stationId: STATION_ID, name: 'Night' }, TEAM_ID),
];

function renderTeams(options: Parameters<typeof renderApp>[0] = {}) {
  return renderApp({
    route: '/teams',
    edits,
    stationIds: [STATION_ID],
    ...options,
  });
}

function assignClerkToTeam(app: SeededTestApp) {
  return createClient(app).updateMembership(
    getServerMembership(app, 'clerk').id,
    { teamId: TEAM_ID },
  );
}

async function toggleOptions(fieldLabel: string, ...names: RegExp[]) {
  await pressButton(fieldLabel);
  for (const name of names) {
    await fireEvent.press(screen.getByRole('checkbox', { name }));
  }
  await pressButton('Done');
}

async function saveSheet(app: SeededTestApp) {
  await pressButton('Save');
  await app.waitUntilIdle();
}

describe('members', () => {
  it('lists role, stations, team and last sync', async () => {
    await renderTeams({ beforeLaunch: assignClerkToTeam });

    expect(
      screen.getByLabelText('Sara Alami, Clerk, North · Night, Never synced'),
    ).toBeOnTheScreen();
  });

  it('keeps the list readable after an offline restart', async () => {
    const app = await renderTeams();
    await app.waitForSync();
    await app.setOnline(false);

    await app.restart('/teams');

    expect(screen.getByText('Sara Alami')).toBeOnTheScreen();
    expect(screen.getByText(/need a connection/)).toBeOnTheScreen();
  });

  it('changes role, stations and team', async () => {
    const app = await renderTeams();

    await pressButton(/^Sara Alami/);
    await pressOption('Manager');
    await toggleOptions('Stations', /South/);
    await selectOption('Team', /^Night/);
    await saveSheet(app);

    expect(
      screen.getByLabelText(/^Sara Alami, Manager, North, South · Night/),
    ).toBeOnTheScreen();
  });

  it('clears the team of a station that the member loses', async () => {
    const app = await renderTeams({ beforeLaunch: assignClerkToTeam });

    await pressButton(/^Sara Alami/);
    await toggleOptions('Stations', /South/, /North/);
    await saveSheet(app);

    expect(getServerMembership(app, 'clerk')).toMatchObject({
      stationIds: [SOUTH_ID],
      teamId: null,
    });
  });

  it('requires a station for a clerk', async () => {
    const app = await renderTeams();

    await pressButton(/^Sara Alami/);
    await toggleOptions('Stations', /North/);
    await saveSheet(app);

    expect(screen.getByText('Choose at least one station')).toBeOnTheScreen();
  });

  it('shows the last sync before a removal', async () => {
    await renderTeams({
      beforeLaunch: (app) =>
        createClient(app, 'clerk').pullChanges({
          organisationId: app.organisationId,
        }),
    });

    await pressButton(/^Sara Alami/);
    await pressButton('Remove member');

    expect(
      within(screen.getByTestId('confirm-dialog')).getByText(
        '9 Jan 2027, 12:00',
      ),
    ).toBeOnTheScreen();
  });

  it('removes a member', async () => {
    const app = await renderTeams({ login: 'manager' });

    await pressButton(/^Sara Alami/);
    await pressButton('Remove member');
    await pressButton('Remove');
    await app.waitUntilIdle();

    expect(getServerMembership(app, 'clerk').status).toBe('removed');
    expect(screen.queryByText('Sara Alami')).toBeNull();
  });

  it('offers the last owner no other role and no way to leave', async () => {
    await renderTeams();

    await pressButton(/^Amina Benali/);

    expect(screen.getByText(/You are the only owner/)).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Clerk' })).toBeNull();
    expect(screen.queryByText('Leave organisation')).toBeNull();
  });

  it('is read-only for a manager when the clerk has another station', async () => {
    await renderTeams({
      login: 'manager',
      beforeLaunch: (app) =>
        createClient(app).updateMembership(
          getServerMembership(app, 'clerk').id,
          { stationIds: [STATION_ID, SOUTH_ID] },
        ),
    });

    await pressButton(/^Sara Alami, Clerk, North, 1 other station/);

    expect(screen.getByText(/Only an owner can change/)).toBeOnTheScreen();
    expect(screen.queryByText('Remove member')).toBeNull();
  });
});

describe('teams', () => {
  it('creates a team with its members', async () => {
    const app = await renderTeams({ window: 'phone' });

    await pressOption('Teams');
    await pressButton('Add team');
    await fillField('Team name', 'Morning');
    await toggleOptions('Members', /Sara Alami/, /Youssef Idrissi/);
    await saveSheet(app);

    expect(
      screen.getByLabelText('Morning North · 2 members'),
    ).toBeOnTheScreen();
  });

  it('renames a team offline', async () => {
    const app = await renderTeams();
    await app.setOnline(false);

    await pressButton(/^Night/);
    await fillField('Team name', 'Evening');
    await saveSheet(app);
    await app.setOnline(true);

    expect(app.listServerRecords('team')).toMatchObject([{ name: 'Evening' }]);
  });

  it('rejects a duplicate name', async () => {
    const app = await renderTeams();

    await pressButton('Add team');
    await fillField('Team name', ' night ');
    await saveSheet(app);

    expect(screen.getByText(/already has a team/)).toBeOnTheScreen();
  });

  it('keeps the members of a deleted team', async () => {
    const app = await renderTeams({ beforeLaunch: assignClerkToTeam });

    await pressButton(/^Night/);
    await pressButton('Delete team');
    await pressButton('Delete');
    await app.waitUntilIdle();

    expect(screen.getByText('No teams yet')).toBeOnTheScreen();
    expect(
      screen.getByLabelText(/^Sara Alami, Clerk, North, Never/),
    ).toBeOnTheScreen();
  });
});
