import type { ReactNode } from 'react';

import type { Tone } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { type IconName, IconSet } from './iconSet';

export type { IconName };

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Without a label, the icon is hidden from screen readers. */
  label?: string;
}

export function Icon({
  name,
  size = 22,
  tone = 'default',
  label,
}: IconProps): ReactNode {
  const { tones } = useTheme();

  return (
    <IconSet
      name={name}
      size={size}
      color={tones[tone].text}
      role="img"
      aria-label={label}
      aria-hidden={label === undefined}
    />
  );
}
