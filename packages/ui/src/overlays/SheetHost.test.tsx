import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithTheme } from '../../test/renderWithTheme';
import { Button } from '../controls/Button';
import { Screen } from '../layout/Screen';
import { Sheet } from './Sheet';
import { useOpenSheet } from './SheetHost';

function OpenButton() {
  const openSheet = useOpenSheet();
  return (
    <Button
      label="Open"
      onPress={() =>
        openSheet((onClose) => <Sheet title="Period" onClose={onClose} />)
      }
    />
  );
}

beforeEach(async () => {
  await renderWithTheme(
    <Screen>
      <OpenButton />
    </Screen>,
  );
  await fireEvent.press(screen.getByRole('button', { name: 'Open' }));
});

it('keeps the sheet when the control that opened it unmounts', async () => {
  await screen.rerender(<Screen />);

  expect(screen.getByText('Period')).toBeOnTheScreen();
});

it('unmounts the sheet when it closes', async () => {
  await fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.queryByText('Period')).not.toBeOnTheScreen();
});
