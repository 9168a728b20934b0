import type { DatePickerProps } from '@forecount/ui';
import { renderWithTheme } from '../../../packages/ui/test/renderWithTheme';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';

import { i18n } from '@/i18n/i18n';
import { androidDialogModule } from '@/test/nativeModules';

import { NativeDatePicker } from './DatePicker';

let closeDialog: (result: unknown) => void;

const androidUser = {
  getOptions() {
    const { value, ...options } = androidDialogModule.open.mock.lastCall[0];
    return { ...options, date: value };
  },
  select: (date: Date) =>
    act(() =>
      closeDialog({ action: 'dateSetAction', timestamp: date.getTime() }),
    ),
  cancel: () => act(() => closeDialog({ action: 'dismissedAction' })),
};
const iosUser = {
  getOptions: () => screen.getByTestId('date-picker').props,
  async select(date: Date) {
    const nativeEvent = { timestamp: date.getTime() };
    await fireEvent(screen.getByTestId('date-picker'), 'change', {
      nativeEvent,
    });
    await fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  },
  cancel: () => fireEvent.press(screen.getByRole('button', { name: 'Close' })),
};
const user = Platform.OS === 'android' ? androidUser : iosUser;

function buildPicker(props: Partial<DatePickerProps>) {
  return (
    <I18nextProvider i18n={i18n}>
      <NativeDatePicker
        mode="date"
        label="Date"
        value="2027-01-09"
        onChange={jest.fn()}
        onDismiss={jest.fn()}
        {...props}
      />
    </I18nextProvider>
  );
}

beforeEach(() => {
  androidDialogModule.open.mockImplementation(
    () => new Promise((resolve) => (closeDialog = resolve)),
  );
});

it('opens at noon of the value and allows all of the min and max days', async () => {
  await renderWithTheme(buildPicker({ min: '2027-01-02', max: '2027-01-09' }));

  expect(user.getOptions()).toMatchObject({
    date: new Date(2027, 0, 9, 12).getTime(),
    minimumDate: new Date(2027, 0, 2).getTime(),
    maximumDate: new Date(2027, 0, 10).getTime() - 1,
  });
});

it('opens a time in UTC', async () => {
  await renderWithTheme(buildPicker({ mode: 'time', value: '02:30' }));

  expect(user.getOptions()).toMatchObject({
    date: Date.UTC(2000, 0, 1, 2, 30),
    timeZoneName: 'UTC',
  });
});

it.each([
  ['date', new Date(2027, 0, 5, 23, 59), '2027-01-05'],
  ['time', new Date(Date.UTC(2000, 0, 1, 14, 5)), '14:05'],
] as const)('reports the selected %s', async (mode, date, expected) => {
  const onChange = jest.fn();
  await renderWithTheme(buildPicker({ mode, value: '', onChange }));

  await user.select(date);

  expect(onChange.mock.calls).toEqual([[expected]]);
});

it('changes nothing after a cancellation', async () => {
  const handlers = { onChange: jest.fn(), onDismiss: jest.fn() };
  await renderWithTheme(buildPicker(handlers));

  await user.cancel();

  expect(handlers.onDismiss).toHaveBeenCalledTimes(1);
  expect(handlers.onChange).not.toHaveBeenCalled();
});

it('calls a replaced onChange without opening again', async () => {
  const onChange = jest.fn();
  await renderWithTheme(buildPicker({}));
  androidDialogModule.open.mockClear();

  await screen.rerender(buildPicker({ onChange }));
  await user.select(new Date(2027, 0, 5));

  expect(androidDialogModule.open).not.toHaveBeenCalled();
  expect(onChange).toHaveBeenCalledWith('2027-01-05');
});
