import { createId } from '@forecount/domain';
import { buildStation } from '@forecount/domain/test/stationFixture';
import { screen } from '@testing-library/react-native';

import { goBack } from '@/navigation/goBack';
import { renderApp } from '@/test/renderApp';
import { pressOption } from '@/test/userActions';

import { StationSwitcherSheet } from './StationSwitcherSheet';

it('makes the chosen station the one that Home shows', async () => {
  const app = await renderApp({
    component: () => <StationSwitcherSheet onClose={goBack} />,
    edits: [
      buildStation({ name: 'Agadir' }),
      buildStation({ name: 'Tanger' }, createId()),
    ],
  });

  await pressOption(/^Tanger/);
  await app.waitUntilIdle();

  expect(app.getPathname()).toBe('/');
  expect(screen.getByText('Tanger')).toBeOnTheScreen();
});
