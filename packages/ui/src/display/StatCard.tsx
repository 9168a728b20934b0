import type { ReactNode } from 'react';

import { Card, type CardProps } from '../layout/Card';
import { Row } from '../layout/Stack';
import { Text } from '../primitives/Text';
import { TextSlot } from '../primitives/TextSlot';
import { spacing } from '../theme/tokens';
import { Badge, type BadgeProps } from './Badge';
import { Figure, type FigureProps } from './Figure';

interface StatCardProps
  extends
    Omit<CardProps, 'action' | 'title'>,
    Pick<FigureProps, 'size' | 'tone' | 'unit' | 'value'> {
  label: string;
  badge?: BadgeProps;
  caption?: string;
}

export function StatCard({
  label,
  value,
  unit,
  tone,
  size,
  badge,
  caption,
  children,
  ...cardProps
}: StatCardProps): ReactNode {
  return (
    <Card gap="sm" grow {...cardProps}>
      <Text variant="overline">{label}</Text>
      <Figure value={value} unit={unit} tone={tone} size={size} />
      {Boolean(badge ?? caption) && (
        <Row
          gap="sm"
          wrap
          style={{ alignContent: 'center', minHeight: spacing.xl }}
        >
          {badge && <Badge {...badge} />}
          <TextSlot variant="caption" tone="secondary">
            {caption}
          </TextSlot>
        </Row>
      )}
      {children}
    </Card>
  );
}
