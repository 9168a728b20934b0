import { buildBalanceEdit, createId } from '@forecount/domain';
import {
  buildClose,
  buildCount,
  buildDeletion,
  buildDraft,
  buildNozzle,
  buildProduct,
  buildReading,
  buildSale,
  buildUpsert,
  NOZZLE_ID,
  PRODUCT_ID,
  STATION_ID,
} from '@forecount/domain/test/stationFixture';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { TODAY, type SeededTestApp } from '@/test/renderApp';
import { fillField, pressButton, selectOption } from '@/test/userActions';

import {
  buildPriceChange,
  buildSavedSteps,
  buildShift,
  buildTank,
  renderWizard,
  saveSheet,
  saveStep,
} from './wizardFixture';

function buildNozzleUpdate({ productId = PRODUCT_ID, archived = false }) {
  return buildUpsert(
    'nozzle',
    {
      stationId: STATION_ID,
      name: 'Pump 1',
      initialReading: '0',
      productId,
      archived,
    },
    NOZZLE_ID,
  );
}

describe('a close from another device', () => {
  function renderExpensesStep() {
    return renderWizard({
      step: 'expenses',
      station: { enabledFeatures: ['cash_movements'] },
      edits: buildSavedSteps(),
    });
  }

  async function syncClose(app: SeededTestApp) {
    await app.pushEdits([buildClose(TODAY)], 'manager');
    await app.waitForSync();
  }

  it.each([
    ['expense', () => pressButton('Add expense')],
    ['cashMovement', () => selectOption('Add cash movement', /Bank deposit/)],
  ] as const)(
    'keeps a typed %s, which saves after Reopen',
    async (entity, openSheet) => {
      const app = await renderExpensesStep();
      await openSheet();
      await fillField('Amount', '300');
      await syncClose(app);

      await fireEvent.press(
        within(screen.getByTestId('sheet')).getByRole('button', {
          name: 'Reopen',
        }),
      );
      await fillField('Reason', 'Missing entry');
      await pressButton('Reopen balance');
      await app.waitUntilIdle();
      await saveSheet();
      await app.waitUntilIdle();

      expect(app.listServerRecords(entity)).toMatchObject([{ amount: 30_000 }]);
    },
  );

  it('replaces a step that has no typed input', async () => {
    const app = await renderExpensesStep();
    await pressButton('Add expense');

    await syncClose(app);

    expect(await screen.findByText('Balance closed')).toBeOnTheScreen();
  });
});

describe('unsaved sales', () => {
  it('keep the reading of a nozzle that is archived meanwhile', async () => {
    const app = await renderWizard({ edits: [buildNozzle('0')] });
    await fillField('Reading, Pump 1', '40');
    await app.pushEdits([buildNozzleUpdate({ archived: true })]);
    await app.waitForSync();

    await saveStep('Stock');
    await app.waitUntilIdle();

    expect(app.listServerRecords('meterReading')).toMatchObject([
      { reading: '40' },
    ]);
  });

  it('merge with a notice into a line that is deleted meanwhile', async () => {
    const sale = buildSale(TODAY);
    const app = await renderWizard({ edits: [buildDraft(TODAY), sale] });
    await fillField('Quantity, Diesel', '45');
    await app.pushEdits([buildDeletion(sale)], 'manager');
    await app.waitForSync();

    await saveStep('Stock');
    await app.waitUntilIdle();

    expect(app.listServerRecords('saleLine')).toMatchObject([
      { id: sale.recordId, quantity: '45', deletedAt: null },
    ]);
    expect(app.listServerRecords('balanceEvent')).toMatchObject([
      { type: 'conflict' },
    ]);
  });

  it('restore their shift when it is deleted meanwhile', async () => {
    const shiftId = createId();
    const app = await renderWizard({
      login: 'clerk',
      station: { enabledFeatures: ['shifts'] },
      edits: [buildDraft(TODAY)],
      beforeLaunch: (seededApp) =>
        seededApp.pushEdits(
          [buildShift(seededApp.users.clerk.id, null, shiftId)],
          'clerk',
        ),
    });
    await fillField('Quantity, Diesel', '12');
    await app.pushEdits([{ entity: 'shift', op: 'delete', recordId: shiftId }]);
    await app.waitForSync();

    await saveStep('Stock');
    await app.waitUntilIdle();

    expect(app.listServerRecords('saleLine')).toMatchObject([
      { quantity: '12', shiftId },
    ]);
    expect(app.listServerRecords('shift')).toMatchObject([{ deletedAt: null }]);
  });

  it('keep their price at a price change, which a later line gets', async () => {
    const app = await renderWizard({
      now: new Date(`${TODAY}T13:59:00Z`),
      edits: [buildPriceChange('1200', '14:00')],
    });
    await fillField('Quantity, Diesel', '1');

    await app.advanceTime(90_000);
    await pressButton('Add a line, Diesel');
    await fillField('Quantity, Diesel, line 2', '2');
    await saveStep('Stock');
    await app.waitUntilIdle();

    expect(app.listServerRecords('saleLine')).toMatchObject([
      { quantity: '1', unitPrice: '1000' },
      { quantity: '2', unitPrice: '1200' },
    ]);
  });
});

it('asks again when cash declared changes during the confirmation of a close', async () => {
  const buildDeclaration = (cashDeclared: number) =>
    buildBalanceEdit(STATION_ID, TODAY, { cashDeclared });
  const app = await renderWizard({
    step: 'review',
    edits: [...buildSavedSteps(), buildDeclaration(25_000)],
  });
  await pressButton('Close balance');
  await app.pushEdits([buildDeclaration(10_000)], 'clerk');
  await app.waitForSync();

  await fireEvent.press(
    within(screen.getByTestId('confirm-dialog')).getByRole('button', {
      name: 'Close balance',
    }),
  );

  expect(await screen.findByText(/100\.00 MAD of cash/)).toBeOnTheScreen();
});

it('takes the dip of a tank that is added after the other dips were saved', async () => {
  const tank = buildTank('Tank 1');
  const dips = [{ tankId: tank.recordId, height: null, volume: '60' }];
  await renderWizard({
    step: 'stock',
    edits: [
      tank,
      buildDraft(TODAY),
      buildCount(TODAY, '60', { dips }),
      buildTank('Tank 2'),
    ],
  });

  await fillField('Volume, Tank 2', '40');

  expect(screen.getByTestId('stock-detail')).toHaveTextContent(/Counted100/);
});

it('shows a saved reading under its own product after the nozzle changes product', async () => {
  const petrolId = createId();
  await renderWizard({
    edits: [
      buildNozzle('0'),
      buildProduct({ name: 'Petrol', unitPrice: '1400' }, petrolId),
      buildDraft(TODAY),
      buildReading(TODAY, '10'),
      buildNozzleUpdate({ productId: petrolId }),
    ],
  });

  expect(await screen.findByText(/^Diesel · 10\.00/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Quantity, Petrol')).not.toBeOnTheScreen();
});
