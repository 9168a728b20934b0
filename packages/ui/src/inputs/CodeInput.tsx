import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Row } from '../layout/Stack';
import { Text } from '../primitives/Text';
import { InputFrame, type InputFrameProps } from './InputFrame';
import { useInputStyles } from './useInputStyles';

interface CodeInputProps extends InputFrameProps {
  value: string;
  /** Receives at most six upper-case letters and digits. */
  onChange: (value: string) => void;
  /** Replaces the default conversion of typed or pasted text to a code. */
  parseText?: (text: string) => string;
  onSubmitEditing?: () => void;
  autoFocus?: boolean;
}

const CODE_LENGTH = 6;

function normalizeCode(text: string): string {
  return text
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .slice(0, CODE_LENGTH);
}

export function CodeInput({
  value,
  onChange,
  parseText = normalizeCode,
  onSubmitEditing,
  autoFocus,
  ...frameProps
}: CodeInputProps): ReactNode {
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);

  return (
    <InputFrame {...frameProps}>
      <View>
        <Row gap="sm" aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                inputStyles.box,
                styles.box,
                isFocused && index === activeIndex && inputStyles.focused,
                Boolean(frameProps.error) && inputStyles.invalid,
              ]}
            >
              <Text variant="title" maxFontSizeMultiplier={1.5}>
                {value[index]}
              </Text>
            </View>
          ))}
        </Row>
        {/* maxLength would truncate a pasted code before its spaces are removed. */}
        <TextInput
          aria-label={frameProps.label}
          accessibilityHint={frameProps.error ?? frameProps.hint}
          autoCapitalize="characters"
          autoComplete="one-time-code"
          autoCorrect={false}
          autoFocus={autoFocus}
          returnKeyType="done"
          value={value}
          onChangeText={(text) => onChange(parseText(text))}
          onSubmitEditing={() => onSubmitEditing?.()}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    justifyContent: 'center',
    minHeight: 60,
    paddingHorizontal: 0,
  },
  // iOS sends no touches, and so offers no Paste, at an opacity of 0.01 or less.
  input: { color: 'transparent', opacity: 0.02 },
});
