import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '../theme/colors';
import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/ThemeProvider';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** Clamped to the range 0 to 1. NaN, as from 0 / 0, counts as 0. */
  ratio: number;
  tone?: Tone;
}

const BAR_HEIGHT = 8;

export function ProgressBar({
  label,
  ratio,
  tone = 'accent',
}: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const { tones } = useTheme();
  const percent = ratio > 0 ? Math.min(ratio, 1) * 100 : 0;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      {percent > 0 && (
        <View
          style={[
            styles.fill,
            { backgroundColor: tones[tone].bar, width: `${percent}%` },
          ]}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  track: {
    backgroundColor: colors.muted,
    borderRadius: radius.pill,
    height: BAR_HEIGHT,
  },
  fill: { borderRadius: radius.pill, height: BAR_HEIGHT, minWidth: BAR_HEIGHT },
}));
