import { useState, type ReactNode, type Ref } from 'react';
import {
  Pressable,
  TextInput as NativeTextInput,
  type TextInputInstance,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { Icon, type IconName } from '../primitives/Icon';
import { TextSlot } from '../primitives/TextSlot';
import { useTheme } from '../theme/ThemeProvider';
import { InputFrame, type InputFrameProps } from './InputFrame';
import { useForwardedRef } from './useForwardedRef';
import { useInputStyles } from './useInputStyles';

export interface TextInputProps
  extends
    InputFrameProps,
    Omit<NativeTextInputProps, 'onChange' | 'onChangeText' | 'ref'> {
  value: string;
  onChange: (value: string) => void;
  icon?: IconName;
  /** Shown after the text, such as "L" or "MAD". */
  unit?: string;
  trailing?: ReactNode;
  /** De-emphasises a prefilled value that is rarely edited. */
  muted?: boolean;
  disabled?: boolean;
  ref?: Ref<TextInputInstance>;
}

export function TextInput({
  label,
  hideLabel,
  hint,
  error,
  hideError,
  onChange,
  onFocus,
  onBlur,
  icon,
  unit,
  trailing,
  muted = false,
  disabled = false,
  style,
  ref,
  ...inputProps
}: TextInputProps): ReactNode {
  const styles = useInputStyles();
  const { colors, colorScheme } = useTheme();
  const inputRef = useForwardedRef(ref);
  const [isFocused, setIsFocused] = useState(false);

  return (
    <InputFrame
      label={label}
      hideLabel={hideLabel}
      hint={hint}
      error={error}
      hideError={hideError}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => inputRef.current?.focus()}
        style={[
          styles.box,
          muted && styles.muted,
          disabled && styles.disabled,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        {icon && <Icon name={icon} tone="secondary" />}
        <NativeTextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          editable={!disabled}
          cursorColor={colors.accent}
          keyboardAppearance={colorScheme}
          placeholderTextColor={colors.textSecondary}
          {...inputProps}
          ref={inputRef}
          onChangeText={onChange}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.text, inputProps.multiline && styles.multiline, style]}
        />
        <TextSlot
          variant="small"
          tone="secondary"
          numberOfLines={1}
          style={styles.unit}
        >
          {unit}
        </TextSlot>
        {trailing}
      </Pressable>
    </InputFrame>
  );
}
