import {
  buildExpense,
  buildStation,
  STATION_ID,
} from '@forecount/domain/test/stationFixture';
import { Button, Text } from '@forecount/ui';
import { screen } from '@testing-library/react-native';

import { QueryBoundary } from '@/components/QueryBoundary';
import { ScreenFrame } from '@/components/ScreenFrame';
import { renderApp, TODAY } from '@/test/renderApp';
import { pressButton } from '@/test/userActions';

import { useBusinessDate } from './useBusinessDate';
import { useSaveEdits } from './useSaveEdits';
import { useStoreQuery } from './useStoreQuery';

function ExpenseCountScreen() {
  const today = useBusinessDate({ timezone: 'Europe/Paris' });
  const { saveEdits, errorMessage } = useSaveEdits();
  const query = useStoreQuery({
    queryKey: ['expenses'],
    topics: ['expense'],
    read: ({ reader }) =>
      reader.findRecords('expense', {
        type: 'stations',
        stationIds: [STATION_ID],
      }),
  });

  return (
    <ScreenFrame title={today} subtitle={errorMessage}>
      <QueryBoundary query={query}>
        {(expenses) => <Text>Count: {expenses.length}</Text>}
      </QueryBoundary>
      <Button label="Add" onPress={() => saveEdits([buildExpense(TODAY)])} />
    </ScreenFrame>
  );
}

const options = { component: ExpenseCountScreen, edits: [buildStation()] };

it('refetches a query after a save that changes its topic', async () => {
  await renderApp(options);

  await pressButton('Add');

  expect(await screen.findByText('Count: 1')).toBeOnTheScreen();
});

it('counts an offline save in the banner', async () => {
  const app = await renderApp(options);
  await app.setOnline(false);

  await pressButton('Add');
  await app.waitUntilIdle();

  expect(screen.getByText('Offline · 1 pending')).toBeOnTheScreen();
});

it('sends an offline save on reconnection', async () => {
  const app = await renderApp(options);
  await app.setOnline(false);
  await pressButton('Add');

  await app.setOnline(true);

  expect(app.listServerRecords('expense')).toHaveLength(1);
});

it('explains a rejected save', async () => {
  await renderApp({ ...options, edits: [buildStation({ currency: 'EUR' })] });

  await pressButton('Add');

  expect(await screen.findByText(/currency has changed/)).toBeOnTheScreen();
});

it('changes the business date at midnight in the zone of the station', async () => {
  const app = await renderApp({ ...options, now: `${TODAY}T22:59:30Z` });
  expect(screen.getByText(TODAY)).toBeOnTheScreen();

  await app.advanceTime(60_000);

  expect(screen.getByText('2027-01-10')).toBeOnTheScreen();
});
