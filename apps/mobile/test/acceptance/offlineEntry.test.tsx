import { buildStation } from '@forecount/domain/test/stationFixture';
import { screen, within } from '@testing-library/react-native';

import { renderApp } from '@/test/renderApp';
import { fillField, pressButton } from '@/test/userActions';

test('10. an expense saved offline is 1 pending, and is sent once back online', async () => {
  const app = await renderApp({
    login: 'manager',
    route: '/expenses',
    edits: [buildStation()],
  });
  await app.setOnline(false);

  await pressButton('Add expense');
  await fillField('Amount', '120');
  await fillField('Note', 'Light bulbs');
  await pressButton('Save');
  await app.waitUntilIdle();
  await app.restart('/expenses');

  expect(await screen.findByText('Light bulbs')).toBeOnTheScreen();
  expect(screen.getByTestId('sync-banner')).toHaveTextContent(
    /Offline · 1 pending/,
  );
  expect(app.listServerRecords('expense')).toEqual([]);

  await app.setOnline(true);
  await app.navigate('/settings');

  expect(screen.queryByTestId('sync-banner')).toBeNull();
  expect(
    within(screen.getByTestId('pending-count')).getByText('0'),
  ).toBeOnTheScreen();
  expect(app.listServerRecords('expense')).toMatchObject([
    { amount: 12_000, note: 'Light bulbs' },
  ]);
});
