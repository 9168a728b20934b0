import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, type Spacing } from '../theme/tokens';

interface StackProps extends ViewProps {
  gap?: Spacing;
  padding?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
  wrap?: boolean;
}

export function Column({
  gap,
  padding,
  align,
  justify,
  flex,
  wrap = false,
  style,
  ...viewProps
}: StackProps): ReactNode {
  return (
    <View
      {...viewProps}
      style={[
        {
          gap: gap && spacing[gap],
          padding: padding && spacing[padding],
          alignItems: align,
          justifyContent: justify,
          flex,
          flexWrap: wrap ? 'wrap' : 'nowrap',
        },
        style,
      ]}
    />
  );
}

export function Row({
  align = 'center',
  style,
  ...stackProps
}: StackProps): ReactNode {
  return (
    <Column
      {...stackProps}
      align={align}
      style={[{ flexDirection: 'row' }, style]}
    />
  );
}
