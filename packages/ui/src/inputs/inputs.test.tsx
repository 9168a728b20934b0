import { fireEvent, screen } from '@testing-library/react-native';

import {
  Button,
  CodeInput,
  DateInput,
  DatePickerProvider,
  MultiSelect,
  NumberInput,
  Select,
  useFocusOrder,
  type DatePickerProps,
} from '..';
import { recordFocusedLabels } from '../../test/recordFocusedLabels';
import { renderWithTheme } from '../../test/renderWithTheme';

const options = Array.from({ length: 400 }, (_, index) => ({
  value: `station-${index}`,
  label: `Dépôt ${index}`,
}));

describe('NumberInput', () => {
  it('replaces displayValue with the typed text on focus', async () => {
    await renderWithTheme(
      <NumberInput
        label="Quantity"
        value="2140.5"
        displayValue="2,140.5"
        onChange={jest.fn()}
      />,
    );
    const input = screen.getByLabelText('Quantity');
    expect(input).toHaveDisplayValue('2,140.5');

    await fireEvent(input, 'focus');

    expect(input).toHaveDisplayValue('2140.5');
  });

  it('moves the focus in the order given to useFocusOrder', async () => {
    function Inputs() {
      const { getFocusProps } = useFocusOrder(['diesel', 'oil']);
      const inputProps = { value: '', onChange: jest.fn() };
      return (
        <>
          <NumberInput
            label="Diesel"
            {...inputProps}
            {...getFocusProps('diesel')}
          />
          <NumberInput label="Price" {...inputProps} />
          <NumberInput label="Oil" {...inputProps} {...getFocusProps('oil')} />
        </>
      );
    }
    const focusedLabels = recordFocusedLabels();
    await renderWithTheme(<Inputs />);

    await fireEvent(screen.getByLabelText('Diesel'), 'submitEditing');

    expect(focusedLabels).toEqual(['Oil']);
  });
});

describe('CodeInput', () => {
  it('normalises a pasted code', async () => {
    const onChange = jest.fn();
    await renderWithTheme(
      <CodeInput label="Code" value="" onChange={onChange} />,
    );

    await fireEvent.changeText(screen.getByLabelText('Code'), ' ab3 - k9z\n');

    expect(onChange).toHaveBeenCalledWith('AB3K9Z');
  });
});

describe('Select', () => {
  async function searchOptions(query: string, onChange = jest.fn()) {
    await renderWithTheme(
      <Select
        label="Station"
        options={options}
        value={null}
        onChange={onChange}
      />,
    );
    await fireEvent.press(screen.getByRole('button', { name: 'Station' }));
    await fireEvent.changeText(screen.getByLabelText('Search'), query);
  }

  it('selects an option found by search', async () => {
    const onChange = jest.fn();
    await searchOptions('depot 399', onChange);

    await fireEvent.press(
      await screen.findByRole('radio', { name: 'Dépôt 399' }),
    );

    expect(onChange).toHaveBeenCalledWith('station-399');
  });

  it('shows a message when no option matches', async () => {
    await searchOptions('rabat');

    expect(await screen.findByText('No match')).toBeOnTheScreen();
  });
});

describe('MultiSelect', () => {
  it.each([
    ['Dépôt 1', ['station-0', 'station-1']],
    ['Dépôt 0', []],
  ])('toggles %s', async (name, expected) => {
    const onChange = jest.fn();
    await renderWithTheme(
      <MultiSelect
        label="Stations"
        options={options.slice(0, 2)}
        value={['station-0']}
        onChange={onChange}
      />,
    );

    await fireEvent.press(screen.getByRole('button', { name: 'Stations' }));
    await fireEvent.press(screen.getByRole('checkbox', { name }));

    expect(onChange).toHaveBeenCalledWith(expected);
  });
});

describe('DateInput', () => {
  function MaxDatePicker({ max = '', onChange }: DatePickerProps) {
    return <Button label="Last day" onPress={() => onChange(max)} />;
  }

  it('passes the date from the injected picker to onChange', async () => {
    const onChange = jest.fn();
    await renderWithTheme(
      <DatePickerProvider Picker={MaxDatePicker} formatDate={String}>
        <DateInput label="Date" value="" max="2027-01-09" onChange={onChange} />
      </DatePickerProvider>,
    );

    await fireEvent.press(screen.getByRole('button', { name: 'Date' }));
    await fireEvent.press(screen.getByRole('button', { name: 'Last day' }));

    expect(onChange).toHaveBeenCalledWith('2027-01-09');
  });
});
