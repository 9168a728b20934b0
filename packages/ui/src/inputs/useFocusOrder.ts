import { useState, type RefCallback } from 'react';
import type { TextInputInstance } from 'react-native';

export interface FocusProps {
  ref: RefCallback<TextInputInstance>;
  returnKeyType: 'next' | 'done';
  onSubmitEditing: () => void;
}

export interface FocusOrder {
  /** Returns the props to spread on the input identified by inputId. */
  getFocusProps: (inputId: string) => FocusProps;
  focusInput: (inputId: string) => void;
}

/** Makes the Next key follow inputIds, such as down one column of a table. */
export function useFocusOrder(inputIds: readonly string[]): FocusOrder {
  const [inputsById] = useState(
    () => new Map<string, TextInputInstance | null>(),
  );

  function focusInput(inputId: string): void {
    inputsById.get(inputId)?.focus();
  }

  function getFocusProps(inputId: string): FocusProps {
    const nextId = inputIds[inputIds.indexOf(inputId) + 1];
    return {
      ref: (input) => {
        inputsById.set(inputId, input);
        return () => {
          // A recycled list cell may have registered this id since.
          if (inputsById.get(inputId) === input) inputsById.delete(inputId);
        };
      },
      returnKeyType: nextId === undefined ? 'done' : 'next',
      onSubmitEditing: () => {
        if (nextId !== undefined) focusInput(nextId);
      },
    };
  }

  return { getFocusProps, focusInput };
}
