import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithTheme } from '../../test/renderWithTheme';
import { Button } from './Button';

it('runs an async onPress once on a double tap', async () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  await renderWithTheme(<Button label="Save" onPress={onPress} />);

  await fireEvent.press(screen.getByRole('button'));
  await fireEvent.press(screen.getByRole('button'));

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('is busy until the promise of onPress resolves', async () => {
  let resolvePress = () => {};
  const promise = new Promise<void>((resolve) => {
    resolvePress = resolve;
  });
  await renderWithTheme(<Button label="Save" onPress={() => promise} />);

  await fireEvent.press(screen.getByRole('button'));
  expect(screen.getByRole('button')).toBeBusy();

  await act(resolvePress);
  expect(screen.getByRole('button')).not.toBeBusy();
});
