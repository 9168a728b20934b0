import { buildDraft, buildSale } from '@forecount/domain/test/stationFixture';
import { screen } from '@testing-library/react-native';

import { TODAY } from '@/test/renderApp';
import { fillField, pressButton, selectOption } from '@/test/userActions';

import { buildShift, renderWizard, saveStep } from './wizardFixture';

const OPEN_FOR_MEMBER = 'Open a shift for someone else';

function renderShiftStation(options: Parameters<typeof renderWizard>[0]) {
  return renderWizard({
    station: { enabledFeatures: ['shifts'] },
    edits: [buildDraft(TODAY)],
    ...options,
  });
}

it('enters a manager’s sales in the shift that they opened for a clerk', async () => {
  const app = await renderShiftStation({ login: 'manager' });

  await selectOption(OPEN_FOR_MEMBER, /Clerk$/);
  await app.waitUntilIdle();
  await fillField('Quantity, Diesel', '12');
  await saveStep('Stock');
  await app.waitUntilIdle();

  const [shift] = app.listServerRecords('shift');
  expect(shift?.userId).toBe(app.users.clerk.id);
  expect(app.listServerRecords('saleLine')).toMatchObject([
    { shiftId: shift?.id },
  ]);
});

it('offers only members who have no open shift', async () => {
  const app = await renderShiftStation({
    login: 'manager',
    beforeLaunch: (seededApp) =>
      seededApp.pushEdits([buildShift(seededApp.users.clerk.id, null)]),
  });
  await pressButton(/^Shift 1/);

  await selectOption(OPEN_FOR_MEMBER, /Owner$/);
  await app.waitUntilIdle();
  await pressButton(/^Shift 2/);
  await app.waitUntilIdle();

  expect(screen.queryByText(OPEN_FOR_MEMBER)).not.toBeOnTheScreen();
});

it('offers no member who is assigned to other stations', async () => {
  await renderShiftStation({ login: 'owner', stationIds: [] });

  await screen.findByText('Open my shift');

  expect(screen.queryByText(OPEN_FOR_MEMBER)).not.toBeOnTheScreen();
});

it('is not offered to a clerk', async () => {
  await renderShiftStation({ login: 'clerk' });

  await screen.findByText('Open my shift');

  expect(screen.queryByText(OPEN_FOR_MEMBER)).not.toBeOnTheScreen();
});

it('shows a clerk with two open shifts the one that has entries', async () => {
  await renderShiftStation({
    login: 'clerk',
    beforeLaunch: async (app) => {
      const usedShift = buildShift(app.users.clerk.id, null);
      await app.pushEdits([buildShift(app.users.clerk.id, null)]);
      jest.advanceTimersByTime(60_000);
      await app.pushEdits([
        usedShift,
        buildSale(TODAY, { shiftId: usedShift.recordId }),
      ]);
    },
  });

  expect(await screen.findByText(/^Shift 2/)).toBeOnTheScreen();
});
