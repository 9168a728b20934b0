import {
  buildProduct,
  buildStation,
} from '@forecount/domain/test/stationFixture';
import { screen } from '@testing-library/react-native';
import type { Href } from 'expo-router';

import { renderApp } from '@/test/renderApp';
import { pressButton, pressOption, pressTab } from '@/test/userActions';

const DAILY_TABS = ['Home', 'History', 'Products', 'Expenses'];

function listTabLabels() {
  return screen.getAllByRole('tab').map((tab) => tab.props.accessibilityLabel);
}

it.each([
  ['owner', ['Pumps and tanks', 'Reports', 'Stations', 'Teams', 'Settings']],
  ['manager', ['Pumps and tanks', 'Reports', 'Teams', 'Settings']],
  ['clerk', ['Settings']],
] as const)('lists the destinations of the %s', async (login, expected) => {
  await renderApp({
    login,
    edits: [buildStation(), buildProduct({ category: 'fuel' })],
  });

  expect(listTabLabels()).toEqual([...DAILY_TABS, ...expected]);
});

it('lists Customers once a sync enables credit customers', async () => {
  const app = await renderApp({ login: 'clerk', edits: [buildStation()] });

  await app.pushEdits([
    buildStation({ enabledFeatures: ['credit_customers'] }),
  ]);
  await app.waitForSync();

  expect(listTabLabels()).toEqual([...DAILY_TABS, 'Customers', 'Settings']);
});

it('reaches Settings through More on a phone', async () => {
  const app = await renderApp({ window: 'phone' });

  await pressTab('More');
  await pressButton(/^Settings/);

  expect(app.getPathname()).toBe('/settings');
  expect(screen.getByRole('tab', { name: 'More' })).toBeSelected();
});

it('keeps the screen mounted when the window changes width', async () => {
  const app = await renderApp({ route: '/settings' });
  const option = screen.getByRole('radio', { name: 'English' });

  await app.resizeWindow('phone');

  expect(listTabLabels()).toEqual([...DAILY_TABS, 'More']);
  expect(option).toBeOnTheScreen();
});

it('refuses a deep link that the role does not allow', async () => {
  await renderApp({
    login: 'clerk',
    route: '/reports',
    edits: [buildStation()],
  });

  expect(screen.getByText('You don’t have access to this')).toBeOnTheScreen();
});

it('leads an owner without a station to Stations', async () => {
  const app = await renderApp({ route: '/products' });

  await pressButton('Go to Stations');

  expect(app.getPathname()).toBe('/stations');
});

it('translates the navigation when the language changes', async () => {
  await renderApp({ route: '/settings' });

  await pressOption('Français');

  expect(listTabLabels()).toContain('Accueil');
});

describe('Go to Home', () => {
  const edits = [buildStation({ name: 'Rabat Centre' })];
  const routes = ['/unknown', '/reports', '/late-entries'];

  function listHomeTabs() {
    return screen.getAllByRole('tab', {
      name: 'Home',
      includeHiddenElements: true,
    });
  }

  it.each(routes)('returns from %s to the open workspace', async (route) => {
    const app = await renderApp({ login: 'clerk', edits });
    const openDatabase = jest.spyOn(
      app.device.services.database,
      'openDatabase',
    );
    await app.navigate(route as Href);

    await pressButton('Go to Home');
    await app.waitUntilIdle();

    expect(app.getPathname()).toBe('/');
    expect(listHomeTabs()).toHaveLength(1);
    expect(openDatabase).not.toHaveBeenCalled();
  });

  it.each(routes)('opens Home after a cold start at %s', async (route) => {
    const app = await renderApp({ login: 'clerk', edits, route });

    await pressButton('Go to Home');
    await app.waitUntilIdle();

    expect(app.getPathname()).toBe('/');
    expect(listHomeTabs()).toHaveLength(1);
  });
});
