import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { fillField, pressButton } from '../userActions';

it('check 1: leads a first sign-in through Create organisation to an empty Stations', async () => {
  const app = await renderApp({ login: null });

  await pressButton('New user');
  await fillField('Organisation name', 'Sahara Fuel');
  await pressButton('Create organisation');

  expect(
    await screen.findByText('No stations yet – add your first'),
  ).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/stations');
});
