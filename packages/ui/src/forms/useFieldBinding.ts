import { useSelector } from '@tanstack/react-form';
import {
  use,
  useEffect,
  useEffectEvent,
  type Ref,
  type RefObject,
} from 'react';
import type { HostInstance } from 'react-native';

import { useForwardedRef } from '../inputs/useForwardedRef';
import { ScrollToViewContext } from '../layout/ScrollArea';
import { useFieldContext } from './formContexts';
import { getErrorMessage } from './getErrorMessage';

interface FieldBinding<Value, Instance> {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
  ref: RefObject<Instance | null>;
}

interface FieldOverrides<Instance> {
  /** An error from outside the form's validators, such as a server response. */
  error?: string;
  ref?: Ref<Instance>;
}

/**
 * The last submission attempt that moved the focus, by form store. Effects run
 * in tree order, so the first invalid field records it and later ones skip it.
 */
const focusedAttempts = new WeakMap<object, number>();

/** Returns the input props of the enclosing AppField, and focuses the first error on submit. */
export function useFieldBinding<Value, Instance extends HostInstance>({
  error,
  ref,
}: FieldOverrides<Instance>): FieldBinding<Value, Instance> {
  const field = useFieldContext<Value>();
  const formStore = field.form.store;
  const inputRef = useForwardedRef(ref);
  const scrollToView = use(ScrollToViewContext);
  const value = useSelector(field.store, (state) => state.value);
  const fieldError = useSelector(field.store, (state) =>
    getErrorMessage(state.meta.errors),
  );
  const completedAttempt = useSelector(formStore, (state) =>
    state.isSubmitting ? 0 : state.submissionAttempts,
  );

  const focusIfFirstError = useEffectEvent((attempt: number) => {
    const input = inputRef.current;
    if (!input || !fieldError || focusedAttempts.get(formStore) === attempt)
      return;
    focusedAttempts.set(formStore, attempt);
    input.focus();
    scrollToView?.(input);
  });

  useEffect(() => {
    if (completedAttempt === 0) focusedAttempts.delete(formStore);
    else focusIfFirstError(completedAttempt);
  }, [completedAttempt, formStore]);

  return {
    value,
    onChange: field.handleChange,
    error: fieldError ?? error,
    ref: inputRef,
  };
}
