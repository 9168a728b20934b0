import type { ReactNode, Ref } from 'react';
import { Keyboard, StyleSheet, type ViewInstance } from 'react-native';

import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { useLabels } from '../theme/labels';
import { InputFrame, type InputFrameProps } from './InputFrame';
import { useInputStyles } from './useInputStyles';

export interface PickerInputProps extends InputFrameProps {
  placeholder?: string;
  muted?: boolean;
  disabled?: boolean;
  ref?: Ref<ViewInstance>;
}

interface PickerButtonProps extends PickerInputProps {
  valueText: string;
  icon: IconName;
  onPress: () => void;
}

/** A button that looks like an input and opens a picker. */
export function PickerButton({
  valueText,
  icon,
  onPress,
  placeholder,
  muted = false,
  disabled,
  ref,
  ...frameProps
}: PickerButtonProps): ReactNode {
  const inputStyles = useInputStyles();
  const labels = useLabels();
  const { label, error, hint } = frameProps;

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <InputFrame {...frameProps}>
      <Touchable
        ref={ref}
        aria-label={label}
        accessibilityValue={{ text: valueText }}
        accessibilityHint={error ?? hint}
        disabled={disabled}
        onPress={openPicker}
        style={[
          inputStyles.box,
          muted && inputStyles.muted,
          Boolean(error) && inputStyles.invalid,
        ]}
      >
        <Text
          variant={valueText ? 'bodyMedium' : 'body'}
          tone={valueText ? 'default' : 'secondary'}
          numberOfLines={1}
          style={styles.value}
        >
          {valueText || (placeholder ?? labels.select)}
        </Text>
        <Icon name={icon} size={20} />
      </Touchable>
    </InputFrame>
  );
}

const styles = StyleSheet.create({ value: { flex: 1 } });
