import type { AnyFormApi } from '@tanstack/react-form';
import { useLayoutEffect, useState } from 'react';

/** Applies restoredValues once. They count as changes, so closing the form asks first. */
export function useRestoredValues(
  form: AnyFormApi,
  restoredValues: object | undefined,
): void {
  const [initialValues] = useState(restoredValues);

  useLayoutEffect(() => {
    if (initialValues) {
      form.reset(initialValues, { keepDefaultValues: true });
    }
  }, [form, initialValues]);
}
