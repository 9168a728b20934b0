import type { ReactNode } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';

import type { Tone } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import type { TextVariant } from '../theme/tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  /** Defaults to secondary for the overline variant. */
  tone?: Tone;
  align?: 'left' | 'center' | 'right';
  /** Uses fixed-width digits. Set it for every number. */
  tabular?: boolean;
  /** Exposes the text as a heading to screen readers. */
  heading?: boolean;
}

export function Text({
  variant = 'body',
  tone,
  align,
  tabular = false,
  heading = false,
  style,
  ...textProps
}: TextProps): ReactNode {
  const { typography, tones } = useTheme();
  const defaultTone = variant === 'overline' ? 'secondary' : 'default';

  return (
    <NativeText
      role={heading ? 'heading' : undefined}
      {...textProps}
      style={[
        typography[variant],
        {
          color: tones[tone ?? defaultTone].text,
          textAlign: align,
          flexShrink: 1,
        },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
