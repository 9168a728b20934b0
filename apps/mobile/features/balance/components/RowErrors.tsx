import { InputError } from '@forecount/ui';
import type { ReactNode } from 'react';

/** The messages of a row's narrow inputs, at the row's full width. */
export function RowErrors({
  errors,
}: {
  errors: Record<string, string | undefined>;
}): ReactNode {
  return Object.entries(errors).map(([fieldName, message]) => (
    <InputError key={fieldName} message={message} />
  ));
}
