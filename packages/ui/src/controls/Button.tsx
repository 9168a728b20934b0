import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';

import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import type { Tone } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/ThemeProvider';
import { useAsyncHandler, type AsyncHandler } from './useAsyncHandler';

/** A button that another component renders in its own style. */
export interface Action {
  label: string;
  /** While a returned promise is pending, the button spins and ignores presses. */
  onPress: AsyncHandler;
  icon?: IconName;
  disabled?: boolean;
  'aria-label'?: string;
}

type ButtonVariant =
  | 'primary'
  | 'secondary'
  | 'tinted'
  | 'destructive'
  | 'link';

export interface ButtonProps
  extends Action, Pick<ViewProps, 'style' | 'testID'> {
  variant?: ButtonVariant;
  trailingIcon?: IconName;
  loading?: boolean;
}

const CONTENT_TONES: Record<ButtonVariant, Tone> = {
  primary: 'onAccent',
  secondary: 'default',
  tinted: 'accent',
  destructive: 'negative',
  link: 'accent',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  trailingIcon,
  loading = false,
  style,
  'aria-label': accessibleName,
  ...touchableProps
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  const { isPending, runHandler } = useAsyncHandler(
    loading ? undefined : onPress,
  );
  const isBusy = loading || isPending;
  const isLink = variant === 'link';
  const tone = CONTENT_TONES[variant];
  const iconSize = isLink ? 18 : 20;

  return (
    <Touchable
      {...touchableProps}
      aria-label={accessibleName ?? label}
      aria-busy={isBusy}
      onPress={runHandler}
      style={[styles.button, !isLink && styles.box, styles[variant], style]}
    >
      <View
        style={[
          styles.content,
          isLink && styles.linkContent,
          isBusy && styles.busyContent,
        ]}
      >
        {icon && <Icon name={icon} size={iconSize} tone={tone} />}
        <Text
          variant={isLink ? 'smallStrong' : 'bodyStrong'}
          tone={tone}
          align={isLink && icon ? 'left' : 'center'}
        >
          {label}
        </Text>
        {trailingIcon && (
          <Icon name={trailingIcon} size={iconSize} tone={tone} />
        )}
      </View>
      {isBusy && (
        <ActivityIndicator
          aria-hidden
          color={tones[tone].text}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  button: {
    borderRadius: radius.control,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  box: { maxWidth: '100%', paddingHorizontal: spacing.lg + spacing.xs },
  primary: { backgroundColor: colors.accent },
  secondary: {
    backgroundColor: colors.card,
    borderColor: colors.divider,
    borderWidth: 1,
  },
  tinted: { backgroundColor: colors.tint },
  destructive: { backgroundColor: colors.negativeFill },
  // The margin aligns the label with adjacent text and keeps the touch target wide.
  link: {
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  content: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
  },
  linkContent: { gap: spacing.xs },
  // The label stays mounted so that the button keeps its width.
  busyContent: { opacity: 0 },
}));
