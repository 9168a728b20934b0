import { createId } from '@forecount/domain';
import {
  buildDraft,
  buildExpense,
  buildProduct,
  buildSale,
  buildStation,
  PRODUCT_ID,
  STATION_ID,
} from '@forecount/domain/test/stationFixture';
import { buildClosedDay } from '@forecount/offline-store/test/stationStore';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp, TODAY } from '@/test/renderApp';
import { fillField, pressButton, pressOption } from '@/test/userActions';

const route = '/stations';

async function selectCurrency(code: string) {
  await pressButton('Currency');
  await fillField('Search', code);
  await pressOption(new RegExp(`^${code}`));
}

describe('the station form', () => {
  it('names each missing field', async () => {
    await renderApp({ route });

    await pressButton('Add station');
    await pressButton('Save');

    expect(await screen.findByText('Enter a name')).toBeOnTheScreen();
    expect(screen.getByText('Choose a currency')).toBeOnTheScreen();
  });

  it('saves the optional settings with the device’s time zone', async () => {
    const app = await renderApp({ route });

    await pressButton('Add station');
    await fillField('Station name', ' Dakar Port ');
    await selectCurrency('XOF');
    await pressButton('More options');
    await fillField('Stock variance tolerance', '1,5');
    await fireEvent(screen.getByLabelText('Shifts'), 'valueChange', true);
    await fireEvent(screen.getByLabelText('Mobile money'), 'valueChange', true);
    await pressButton('Save');
    await app.waitUntilIdle();

    expect(app.listServerRecords('station')).toMatchObject([
      {
        name: 'Dakar Port',
        currency: 'XOF',
        timezone: 'Africa/Casablanca',
        varianceTolerancePct: '1.5',
        enabledFeatures: ['shifts'],
        extraPaymentMethods: ['mobile_money'],
      },
    ]);
  });

  it('archives a station after a confirmation', async () => {
    const app = await renderApp({ route, edits: [buildStation()] });

    await pressButton('Edit North');
    await pressButton('Archive station');
    await pressButton('Archive');
    await app.waitUntilIdle();

    expect(app.listServerRecords('station')).toMatchObject([
      { archived: true },
    ]);
  });
});

describe('a currency change before the lock', () => {
  async function openRepriceSheet() {
    const app = await renderApp({
      route,
      edits: [buildStation(), buildProduct()],
    });
    await pressButton('Edit North');
    await selectCurrency('XOF');
    await pressButton('Save');
    return app;
  }

  it('saves the currency together with the new prices', async () => {
    const app = await openRepriceSheet();

    await fillField('Diesel', '755');
    await pressButton('Change currency');
    await app.waitUntilIdle();

    expect(app.listServerRecords('station')).toMatchObject([
      { currency: 'XOF' },
    ]);
    expect(app.listServerRecords('product')).toMatchObject([
      { unitPrice: '755' },
    ]);
  });

  it('saves nothing while a product that synced meanwhile has no price', async () => {
    const app = await openRepriceSheet();
    await fillField('Diesel', '755');
    await app.pushEdits([buildProduct({ name: 'Oil' }, createId())], 'manager');
    await app.waitForSync();

    await pressButton('Change currency');
    await app.waitUntilIdle();

    expect(screen.getByText('Enter a price')).toBeOnTheScreen();
    expect(app.listServerRecords('station')).toMatchObject([
      { currency: 'MAD' },
    ]);
  });

  it('is refused when another device records an expense meanwhile', async () => {
    const app = await openRepriceSheet();
    await fillField('Diesel', '755');
    await app.pushEdits([buildExpense(TODAY)], 'manager');
    await app.waitForSync();

    await pressButton('Change currency');

    expect(
      await screen.findByText(/can no longer change, because/),
    ).toBeOnTheScreen();
  });
});

describe('the station list', () => {
  it('shows the currency and today’s balance status', async () => {
    await renderApp({
      route,
      edits: [buildStation(), buildProduct(), buildDraft(TODAY)],
    });

    expect(await screen.findByTestId('station-card')).toHaveTextContent(
      /North.*MAD.*Draft.*Nothing needs attention/,
    );
  });

  it('restores an archived station', async () => {
    await renderApp({ route, edits: [buildStation({ archived: true })] });

    await pressButton('Restore North');

    expect(
      await screen.findByRole('button', { name: 'Open North' }),
    ).toBeOnTheScreen();
  });

  it('leads from a new station to its products', async () => {
    const app = await renderApp({ route, edits: [buildStation()] });

    await pressButton('Add products');

    expect(app.getPathname()).toBe('/products');
  });

  it.each([
    [/^Cash short by 400.00 MAD/, `/history/${STATION_ID}/2027-01-07`],
    [/^1 day without a balance/, `/balance/${STATION_ID}/2027-01-08/sales`],
    [/^1 product running low/, `/products/${PRODUCT_ID}`],
  ])(
    'opens the screen that resolves %s',
    async (itemName, expectedPathname) => {
      const app = await renderApp({
        route,
        edits: [
          buildStation(),
          buildProduct({ lowStockThreshold: '80' }),
          ...buildClosedDay('2027-01-07', buildSale('2027-01-07')),
        ],
      });

      await pressButton('Show 2 more');
      await pressButton(itemName);
      await app.waitUntilIdle();

      expect(app.getPathname()).toBe(expectedPathname);
    },
  );
});
