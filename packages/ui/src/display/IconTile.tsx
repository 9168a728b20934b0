import type { ReactNode } from 'react';

import { Column } from '../layout/Stack';
import { Icon, type IconName } from '../primitives/Icon';
import type { Tone } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon,
  tone = 'accent',
  size = 40,
}: IconTileProps): ReactNode {
  const { tones } = useTheme();

  return (
    <Column
      align="center"
      justify="center"
      style={{
        backgroundColor: tones[tone].fill,
        borderRadius: size * 0.3,
        height: size,
        width: size,
      }}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} tone={tone} />
    </Column>
  );
}
