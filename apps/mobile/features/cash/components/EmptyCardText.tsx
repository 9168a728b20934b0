import { Text, useTheme } from '@forecount/ui';
import type { ReactNode } from 'react';

/** Takes the position of the rows in an empty ListGroup. */
export function EmptyCardText({ children }: { children: string }): ReactNode {
  const { spacing } = useTheme();

  return (
    <Text
      variant="small"
      tone="secondary"
      style={{ paddingVertical: spacing.md }}
    >
      {children}
    </Text>
  );
}
