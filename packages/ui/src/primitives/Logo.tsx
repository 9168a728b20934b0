import type { ReactNode } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { lightColors } from '../theme/colors';

/** Matches the app icon, so its colours ignore the colour scheme. */
export function Logo({ size = 36 }: { size?: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={24} fill={lightColors.accent} />
      <Path
        d="M50 14C50 14 25 43 25 60a25 25 0 0 0 50 0C75 43 50 14 50 14Z"
        fill={lightColors.onAccent}
      />
      <Path
        d="M39 61l8 8 15-17"
        fill="none"
        stroke={lightColors.accent}
        strokeWidth={6.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
