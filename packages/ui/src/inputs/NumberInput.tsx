import { use, useState, type ReactNode } from 'react';
import { KeyboardController } from 'react-native-keyboard-controller';

import { createStyles } from '../theme/createStyles';
import { useLabels } from '../theme/labels';
import { FormatNumberTextContext } from './numberText';
import { TextInput, type TextInputProps } from './TextInput';

export interface NumberInputProps extends TextInputProps {
  /** Shown while the input is valid and not focused. Defaults to value with grouped digits. */
  displayValue?: string;
  returnKeyType?: 'next' | 'done';
}

function focusNextInput(): void {
  KeyboardController.setFocusTo('next');
}

/** value is the text as typed. The caller parses it. */
export function NumberInput({
  value,
  displayValue,
  returnKeyType = 'next',
  onChange,
  onFocus,
  onBlur,
  onSubmitEditing,
  style,
  ...inputProps
}: NumberInputProps): ReactNode {
  const styles = useStyles();
  const labels = useLabels();
  const [isFocused, setIsFocused] = useState(false);
  const [selection, setSelection] = useState<TextInputProps['selection']>();
  const formatText = use(FormatNumberTextContext);
  const unfocusedText = displayValue ?? formatText(value);
  const hasNext = returnKeyType === 'next';

  return (
    <TextInput
      inputMode="decimal"
      autoComplete="off"
      autoCorrect={false}
      selectTextOnFocus
      {...inputProps}
      value={isFocused || inputProps.error ? value : unfocusedText}
      selection={selection}
      returnKeyType={returnKeyType}
      // The iOS keypad has no return key. This adds one in a bar above it.
      inputAccessoryViewButtonLabel={labels[returnKeyType]}
      submitBehavior={hasNext ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={
        onSubmitEditing ?? (hasNext ? focusNextInput : undefined)
      }
      onSelectionChange={() => setSelection(undefined)}
      onChange={(text) => {
        setSelection(undefined);
        onChange(text);
      }}
      onFocus={(event) => {
        setIsFocused(true);
        // Replacing unfocusedText with value cancels selectTextOnFocus.
        if (unfocusedText !== value)
          setSelection({ start: 0, end: value.length });
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        setSelection(undefined);
        onBlur?.(event);
      }}
      style={[styles.number, !inputProps.muted && styles.strong, style]}
    />
  );
}

const useStyles = createStyles(({ fonts }) => ({
  number: { fontVariant: ['tabular-nums'], textAlign: 'right' },
  strong: { fontFamily: fonts.semibold, fontSize: 18 },
}));
