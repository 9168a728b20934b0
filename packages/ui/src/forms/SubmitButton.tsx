import { useSelector } from '@tanstack/react-form';
import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '../controls/Button';
import { useFormContext } from './formContexts';
import { submitForm } from './submitForm';

export function SubmitButton(
  props: Omit<ButtonProps, 'loading' | 'onPress'>,
): ReactNode {
  const form = useFormContext();
  const isSubmitting = useSelector(form.store, (state) => state.isSubmitting);

  return (
    <Button
      {...props}
      loading={isSubmitting}
      onPress={() => submitForm(form)}
    />
  );
}
