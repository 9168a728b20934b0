import { useSelector, type AnyFormApi } from '@tanstack/react-form';
import type { ReactNode } from 'react';

import { InputError } from '../inputs/InputFrame';
import { getErrorMessage } from './getErrorMessage';

interface FieldErrorsProps {
  form: AnyFormApi;
  names: readonly string[];
}

/** Shows the errors of fields that set hideError, such as the cells of a table row. */
export function FieldErrors({ form, names }: FieldErrorsProps): ReactNode {
  return names.map((name) => <FieldError key={name} form={form} name={name} />);
}

function FieldError({
  form,
  name,
}: {
  form: AnyFormApi;
  name: string;
}): ReactNode {
  const message = useSelector(form.store, (state) =>
    getErrorMessage(state.fieldMeta[name]?.errors ?? []),
  );
  return <InputError message={message} />;
}
