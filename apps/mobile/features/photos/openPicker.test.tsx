import { createId } from '@forecount/domain';
import {
  buildClose,
  buildExpense,
  buildStation,
} from '@forecount/domain/test/stationFixture';
import { act, screen } from '@testing-library/react-native';

import {
  buildSavedSteps,
  buildShift,
  renderWizard,
  saveSheet,
  YESTERDAY,
} from '@/features/balance/test/wizardFixture';
import type { PhotoPickResult } from '@/services/photoPicker';
import { renderApp, TODAY } from '@/test/renderApp';
import type { TestApp } from '@/test/TestApp';
import { TEST_JPEG_BYTES } from '@/test/TestDevice';
import { fillField, pressButton, selectOption } from '@/test/userActions';

const PICKED: PhotoPickResult = {
  status: 'picked',
  jpegBytes: TEST_JPEG_BYTES,
};

/** Returns a function that closes the camera with a result. */
async function openCamera(app: TestApp) {
  let resolvePick: (result: PhotoPickResult) => void;
  jest.spyOn(app.device.services.photoPicker, 'pickPhoto').mockReturnValue(
    new Promise((resolve) => {
      resolvePick = resolve;
    }),
  );
  // The press itself settles only when the camera closes.
  await act(async () => void pressButton('Take photo'));
  await app.waitUntilIdle();
  return (result: PhotoPickResult) => act(async () => resolvePick(result));
}

function renderExpensesStep() {
  return renderWizard({
    step: 'expenses',
    station: { enabledFeatures: ['cash_movements'] },
    edits: buildSavedSteps(),
  });
}

describe('a restart while the camera is open', () => {
  async function startExpense() {
    const app = await renderApp({
      route: '/expenses',
      edits: [buildStation()],
    });
    await pressButton('Add expense');
    await fillField('Amount', '120');
    await fillField('Note', 'Light bulbs');
    return app;
  }

  async function restartDuringPick(app: TestApp, result = PICKED) {
    await openCamera(app);
    app.device.pendingPhotoResult = result;
    await app.restart();
  }

  async function saveRestoredForm(app: TestApp) {
    await saveSheet();
    await app.waitUntilIdle();
  }

  it('restores the typed expense and its photo', async () => {
    const app = await startExpense();

    await restartDuringPick(app);
    await saveRestoredForm(app);

    expect(app.listServerRecords('expense')).toMatchObject([
      {
        amount: 12_000,
        note: 'Light bulbs',
        receiptPhotoId: expect.any(String),
      },
    ]);
  });

  it('restores the typed expense when no photo was taken', async () => {
    const app = await startExpense();

    await restartDuringPick(app, { status: 'cancelled' });

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Light bulbs');
  });

  it('asks before discarding the restored values', async () => {
    const app = await startExpense();
    await restartDuringPick(app, { status: 'cancelled' });

    await pressButton('Cancel');

    expect(screen.getByTestId('confirm-dialog')).toBeOnTheScreen();
  });

  it('restores the form only once', async () => {
    const app = await startExpense();
    await restartDuringPick(app);
    await saveRestoredForm(app);

    await app.restart();

    expect(screen.queryByTestId('sheet')).not.toBeOnTheScreen();
  });

  it('restores nothing once the camera has closed', async () => {
    const app = await startExpense();
    await pressButton('Take photo');
    await saveRestoredForm(app);

    await app.restart();

    expect(screen.queryByTestId('sheet')).not.toBeOnTheScreen();
  });

  it('applies a restored edit to its saved expense', async () => {
    const expense = buildExpense(YESTERDAY, { note: 'Paint' });
    const app = await renderApp({
      route: '/expenses',
      edits: [buildStation(), expense],
    });
    await pressButton(/Paint/);
    await fillField('Amount', '45');

    await restartDuringPick(app);
    await saveRestoredForm(app);

    expect(app.listServerRecords('expense')).toMatchObject([
      { id: expense.recordId, amount: 4500, date: YESTERDAY },
    ]);
  });

  it('keeps the chosen shift of a balance’s expense', async () => {
    const shiftId = createId();
    const app = await renderWizard({
      step: 'expenses',
      edits: buildSavedSteps(),
      beforeLaunch: (seededApp) =>
        seededApp.pushEdits([buildShift(seededApp.users.clerk.id, 0, shiftId)]),
    });
    await selectOption('Outside any shift', /^Shift 1/);
    await pressButton('Add expense');
    await fillField('Amount', '50');

    await restartDuringPick(app);
    await saveRestoredForm(app);

    expect(app.listServerRecords('expense')).toMatchObject([{ shiftId }]);
  });

  it('restores a bank deposit and its photo', async () => {
    const app = await renderExpensesStep();
    await selectOption('Add cash movement', /Bank deposit/);
    await fillField('Amount', '7000');

    await restartDuringPick(app);
    await saveRestoredForm(app);

    expect(app.listServerRecords('cashMovement')).toMatchObject([
      {
        type: 'bank_deposit',
        amount: 700_000,
        receiptPhotoId: expect.any(String),
      },
    ]);
  });
});

describe('an unchanged sheet under the camera', () => {
  it('stays mounted when another device closes the day', async () => {
    const app = await renderExpensesStep();
    await pressButton('Add expense');
    await openCamera(app);

    await app.pushEdits([buildClose(TODAY)], 'manager');
    await app.waitForSync();

    expect(screen.getByTestId('sheet')).toBeOnTheScreen();
  });

  it('stays mounted when another device archives the station', async () => {
    const app = await renderApp({
      route: '/expenses',
      edits: [buildStation()],
    });
    await pressButton('Add expense');
    await openCamera(app);

    await app.pushEdits([buildStation({ archived: true })]);
    await app.waitForSync();

    expect(screen.getByTestId('sheet')).toBeOnTheScreen();
  });

  it('stays mounted when the tablet rotates', async () => {
    const app = await renderExpensesStep();
    await selectOption('Add cash movement', /Bank deposit/);
    await openCamera(app);

    await app.resizeWindow('tabletPortrait');

    expect(screen.getByTestId('sheet')).toBeOnTheScreen();
  });

  it('receives the photo although the day was closed meanwhile', async () => {
    const app = await renderExpensesStep();
    await pressButton('Add expense');
    const closeCamera = await openCamera(app);
    await app.pushEdits([buildClose(TODAY)], 'manager');
    await app.waitForSync();

    await closeCamera(PICKED);
    await app.waitUntilIdle();

    expect(screen.getByLabelText('Remove photo')).toBeOnTheScreen();
  });

  it('is replaced by the closed day once the camera is cancelled', async () => {
    const app = await renderExpensesStep();
    await pressButton('Add expense');
    const closeCamera = await openCamera(app);
    await app.pushEdits([buildClose(TODAY)], 'manager');
    await app.waitForSync();

    await closeCamera({ status: 'cancelled' });
    await app.waitUntilIdle();

    expect(await screen.findByText('Balance closed')).toBeOnTheScreen();
  });
});
