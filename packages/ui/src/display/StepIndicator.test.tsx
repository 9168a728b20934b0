import { screen } from '@testing-library/react-native';

import { renderWithTheme } from '../../test/renderWithTheme';
import { StepIndicator } from './StepIndicator';

it.each(['done', 'current', 'pending'] as const)(
  'includes the %s status in the accessible name',
  async (status) => {
    await renderWithTheme(
      <StepIndicator steps={[{ label: 'Sales', status }]} />,
    );

    expect(screen.getByLabelText(`Sales, ${status}`)).toBeOnTheScreen();
  },
);
