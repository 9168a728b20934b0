import { screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { renderWithTheme, WINDOW_INSETS } from '../../test/renderWithTheme';
import { Sheet } from './Sheet';

it('stays above the home indicator when its screen has no bottom inset', async () => {
  await renderWithTheme(
    <SafeAreaInsetsContext value={{ ...WINDOW_INSETS, bottom: 0 }}>
      <Sheet title="Expense" onClose={jest.fn()} />
    </SafeAreaInsetsContext>,
  );

  expect(screen.getByTestId('sheet')).toHaveStyle({
    marginBottom: WINDOW_INSETS.bottom,
  });
});
