import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithTheme } from '../../test/renderWithTheme';
import { BarChart } from './BarChart';

const bars = [
  { key: 'monday', value: 120, label: 'Mon', description: 'Monday: 120' },
  { key: 'tuesday', value: -30, label: 'Tue', description: 'Tuesday: -30' },
];

it('describes each bar without a layout event', async () => {
  await renderWithTheme(
    <BarChart label="Net" bars={bars} formatTick={String} />,
  );

  expect(screen.getByRole('img', { name: 'Monday: 120' })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Tuesday: -30' })).toBeOnTheScreen();
});

it('passes the key of the pressed bar to onSelect', async () => {
  const onSelect = jest.fn();
  await renderWithTheme(
    <BarChart
      label="Net"
      bars={bars}
      formatTick={String}
      onSelect={onSelect}
    />,
  );

  await fireEvent.press(screen.getByRole('radio', { name: 'Tuesday: -30' }));

  expect(onSelect).toHaveBeenCalledWith('tuesday');
});
