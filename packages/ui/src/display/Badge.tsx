import type { ReactNode } from 'react';

import { Row } from '../layout/Stack';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import type { Tone } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({
  label,
  tone = 'secondary',
  icon,
}: BadgeProps): ReactNode {
  const { radius, spacing, tones } = useTheme();

  return (
    <Row
      gap="xs"
      style={{
        backgroundColor: tones[tone].fill,
        borderRadius: radius.control,
        maxWidth: '100%',
        paddingHorizontal: spacing.sm,
        paddingVertical: spacing.xs,
      }}
    >
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="captionStrong" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}
