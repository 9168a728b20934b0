import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { z } from 'zod';

import { recordFocusedLabels } from '../../test/recordFocusedLabels';
import { renderWithTheme } from '../../test/renderWithTheme';
import { FormSheet } from './FormSheet';
import { useAppForm } from './useAppForm';

// The key order differs from the field order, which decides the first error.
const schema = z.object({
  price: z.string().min(1, 'Enter a price'),
  name: z.string().min(1, 'Enter a name'),
  unit: z.string(),
});

function ProductSheet({
  onSubmit,
  onClose,
}: {
  onSubmit: jest.Mock;
  onClose: jest.Mock;
}) {
  const form = useAppForm({
    defaultValues: { name: '', price: '', unit: '' },
    validators: { onDynamic: schema },
    onSubmit: ({ value }) => onSubmit(value),
  });

  return (
    <FormSheet
      form={form}
      title="Add product"
      submitLabel="Save"
      onClose={onClose}
    >
      <form.AppField name="name">
        {(field) => <field.TextField label="Name" />}
      </form.AppField>
      <form.AppField name="price">
        {(field) => <field.NumberField label="Price" />}
      </form.AppField>
      <form.AppField name="unit">
        {(field) => (
          <field.SelectField
            label="Unit"
            options={[{ value: 'L', label: 'Litre' }]}
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}

async function renderSheet() {
  const handlers = {
    onSubmit: jest.fn(() => new Promise(() => {})),
    onClose: jest.fn(),
  };
  await renderWithTheme(<ProductSheet {...handlers} />);
  return handlers;
}

async function pressButton(name: string) {
  await fireEvent.press(screen.getByRole('button', { name }));
}

async function enterText(label: string, text: string) {
  await fireEvent.changeText(screen.getByLabelText(label), text);
}

async function submitInvalidForm() {
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Save', busy: false });
}

describe('validation', () => {
  it('shows no error before the first submit', async () => {
    await renderSheet();

    await enterText('Name', 'Diesel');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it('validates on change after a submit', async () => {
    await renderSheet();
    await submitInvalidForm();
    expect(screen.getAllByRole('alert')).toHaveLength(2);

    await enterText('Name', 'Diesel');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a price');
  });

  it('focuses the first invalid field on each submit', async () => {
    const focusedLabels = recordFocusedLabels();
    await renderSheet();

    await submitInvalidForm();
    await enterText('Name', 'Diesel');
    expect(focusedLabels).toEqual(['Name']);

    await submitInvalidForm();
    expect(focusedLabels).toEqual(['Name', 'Price']);
  });
});

describe('submission', () => {
  it('submits once on a double tap', async () => {
    const { onSubmit } = await renderSheet();
    await enterText('Name', 'Diesel');
    await enterText('Price', '11,20');
    await pressButton('Unit');
    await fireEvent.press(screen.getByRole('radio', { name: 'Litre' }));

    await pressButton('Save');
    await pressButton('Save');

    await waitFor(() =>
      expect(onSubmit.mock.calls).toEqual([
        [{ name: 'Diesel', price: '11,20', unit: 'L' }],
      ]),
    );
  });
});

describe('closing', () => {
  it('closes an unchanged form without confirmation', async () => {
    const { onClose } = await renderSheet();

    await pressButton('Close');

    expect(onClose).toHaveBeenCalled();
  });

  it('closes a changed form only after confirmation', async () => {
    const { onClose } = await renderSheet();
    await enterText('Name', 'Diesel');

    await pressButton('Close');
    expect(onClose).not.toHaveBeenCalled();

    await pressButton('Discard');
    expect(onClose).toHaveBeenCalled();
  });

  it('keeps the typed text when the confirmation is cancelled', async () => {
    await renderSheet();
    await enterText('Name', 'Diesel');

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Diesel');
  });

  it('closes only the top sheet on Android back', async () => {
    const { onClose } = await renderSheet();
    await pressButton('Unit');

    await fireEvent(screen.getByTestId('option-picker'), 'requestClose');

    expect(screen.queryByTestId('option-picker')).not.toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });
});
