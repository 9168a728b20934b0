import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon, type IconName } from '../primitives/Icon';
import { Touchable } from '../primitives/Touchable';
import type { Tone } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/ThemeProvider';
import { useAsyncHandler, type AsyncHandler } from './useAsyncHandler';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: AsyncHandler;
  variant?: 'plain' | 'secondary' | 'primary';
  tone?: Tone;
  disabled?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone = 'default',
  ...touchableProps
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  const { isPending, runHandler } = useAsyncHandler(onPress);
  const iconTone = variant === 'primary' ? 'onAccent' : tone;

  return (
    <Touchable
      {...touchableProps}
      aria-label={label}
      aria-busy={isPending}
      onPress={runHandler}
      style={[styles.button, variant !== 'plain' && styles[variant]]}
    >
      {isPending ? (
        <ActivityIndicator aria-hidden color={tones[iconTone].text} />
      ) : (
        <Icon name={icon} size={24} tone={iconTone} />
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, sizes }) => ({
  button: {
    alignItems: 'center',
    borderRadius: radius.control,
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
  primary: { backgroundColor: colors.accent },
  secondary: {
    backgroundColor: colors.card,
    borderColor: colors.divider,
    borderWidth: 1,
  },
}));
