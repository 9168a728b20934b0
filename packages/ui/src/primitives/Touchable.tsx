import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type ViewInstance,
  type ViewProps,
} from 'react-native';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: ViewProps['style'];
  ref?: Ref<ViewInstance>;
}

/** An unstyled button with the pressed and disabled feedback of every control. */
export function Touchable({
  style,
  disabled,
  ...pressableProps
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...pressableProps}
      disabled={disabled}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.64 },
  disabled: { opacity: 0.48 },
});
