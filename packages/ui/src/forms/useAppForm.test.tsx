import { fireEvent, screen } from '@testing-library/react-native';
import { z } from 'zod';

import { renderWithTheme } from '../../test/renderWithTheme';
import { FieldErrors } from './FieldErrors';
import { useAppForm } from './useAppForm';

const schema = z.object({
  quantity: z.string().regex(/^\d*$/, 'Enter 0 or more'),
});

function QuantityForm({
  isFieldMounted,
  onSubmit,
}: {
  isFieldMounted: boolean;
  onSubmit: jest.Mock;
}) {
  const form = useAppForm({
    defaultValues: { quantity: '' },
    validators: { onDynamic: schema },
    onSubmit: ({ value }) => onSubmit(value),
  });

  return (
    <form.AppForm>
      {isFieldMounted && (
        <form.AppField name="quantity">
          {(field) => <field.NumberField label="Quantity" hideError />}
        </form.AppField>
      )}
      <FieldErrors form={form} names={['quantity']} />
      <form.SubmitButton label="Save" />
    </form.AppForm>
  );
}

describe('a field unmounted by a virtualised list', () => {
  async function submitUnmountedField(text: string) {
    const onSubmit = jest.fn();
    await renderWithTheme(<QuantityForm isFieldMounted onSubmit={onSubmit} />);
    await fireEvent.changeText(screen.getByLabelText('Quantity'), text);
    await screen.rerender(
      <QuantityForm isFieldMounted={false} onSubmit={onSubmit} />,
    );
    await fireEvent.press(screen.getByRole('button'));
    await screen.findByRole('button', { busy: false });
    return onSubmit;
  }

  it('keeps its value', async () => {
    const onSubmit = await submitUnmountedField('12');

    expect(onSubmit).toHaveBeenCalledWith({ quantity: '12' });
  });

  it('blocks the submission when invalid', async () => {
    const onSubmit = await submitUnmountedField('-2');

    expect(onSubmit).not.toHaveBeenCalled();
  });

  it('has its error when mounted again', async () => {
    const onSubmit = await submitUnmountedField('-2');

    await screen.rerender(<QuantityForm isFieldMounted onSubmit={onSubmit} />);

    expect(screen.getByRole('alert')).toHaveTextContent('Enter 0 or more');
  });
});
