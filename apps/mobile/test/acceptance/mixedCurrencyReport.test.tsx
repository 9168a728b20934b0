import { buildBalanceEdit, createId, deriveBalanceId } from '@forecount/domain';
import {
  buildDraft,
  buildProduct,
  buildSale,
  buildStation,
} from '@forecount/domain/test/stationFixture';
import { screen, within } from '@testing-library/react-native';

import { renderApp, TODAY } from '@/test/renderApp';
import { pressOption } from '@/test/userActions';

const [EUR_STATION_ID, EUR_PRODUCT_ID] = [createId(), createId()];

beforeEach(() =>
  renderApp({
    route: '/reports',
    edits: [
      buildStation({ name: 'A' }),
      buildProduct(),
      buildDraft(TODAY),
      buildSale(TODAY, { quantity: '40', unitPrice: '1000' }),
      buildStation({ name: 'B', currency: 'EUR' }, EUR_STATION_ID),
      buildProduct(
        { stationId: EUR_STATION_ID, name: 'Unleaded', currency: 'EUR' },
        EUR_PRODUCT_ID,
      ),
      buildBalanceEdit(EUR_STATION_ID, TODAY),
      buildSale(TODAY, {
        balanceId: deriveBalanceId(EUR_STATION_ID, TODAY),
        productId: EUR_PRODUCT_ID,
        quantity: '62.93',
        unitPrice: '131.9',
        currency: 'EUR',
      }),
    ],
  }),
);

describe('acceptance check 11: mixed-currency report', () => {
  it('shows one total per currency and no combined sum', async () => {
    const madTotal = within(await screen.findByTestId('report-total-MAD'));
    const eurTotal = within(screen.getByTestId('report-total-EUR'));

    expect(madTotal.getByText('400.00 MAD')).toBeOnTheScreen();
    expect(eurTotal.getByText('83.00 EUR')).toBeOnTheScreen();
    expect(screen.queryByText(/483/)).toBeNull();
  });

  it('ranks only the products of the selected currency', async () => {
    await pressOption(/^EUR · B/);
    const ranking = within(screen.getByTestId('report-salesByProduct'));

    expect(ranking.getByText('Unleaded · 62.93 L')).toBeOnTheScreen();
    expect(ranking.queryByText(/Diesel/)).toBeNull();
  });
});
