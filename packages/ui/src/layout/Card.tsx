import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import type { Action } from '../controls/Button';
import { Touchable } from '../primitives/Touchable';
import { ThemeContext, useTheme } from '../theme/ThemeProvider';
import { accentThemes } from '../theme/themes';
import { spacing, type Spacing } from '../theme/tokens';
import { useGutters } from '../theme/useGutters';
import { SectionHeader } from './SectionHeader';
import { useSurfaceStyles } from './useSurfaceStyles';

export interface CardProps extends Pick<
  ViewProps,
  'aria-label' | 'children' | 'style' | 'testID'
> {
  title?: string;
  /** A link beside the title. */
  action?: Action;
  /** The accent variant also recolours its content. */
  variant?: 'default' | 'accent';
  gap?: Spacing;
  /** Fills the free space of its parent, such as a Grid cell. */
  grow?: boolean;
  /** With onPress, makes the card one choice among several. */
  selected?: boolean;
  onPress?: () => void;
}

export function Card({
  title,
  action,
  variant = 'default',
  gap = 'md',
  grow = false,
  selected,
  onPress,
  style,
  children,
  ...viewProps
}: CardProps): ReactNode {
  const theme = useTheme();
  const surfaces = useSurfaceStyles();
  const gutters = useGutters();
  const isAccent = variant === 'accent';
  const cardStyle = [
    surfaces.card,
    {
      gap: spacing[gap],
      paddingHorizontal: gutters.card,
      paddingVertical: spacing.lg,
    },
    grow && { flexGrow: 1 },
    isAccent && surfaces.accent,
    selected && surfaces.selected,
    style,
  ];
  const content = (
    <ThemeContext value={isAccent ? accentThemes[theme.colorScheme] : theme}>
      {title !== undefined && <SectionHeader title={title} action={action} />}
      {children}
    </ThemeContext>
  );

  if (!onPress) {
    return (
      <View {...viewProps} style={cardStyle}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      {...viewProps}
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      onPress={() => onPress()}
      style={cardStyle}
    >
      {content}
    </Touchable>
  );
}
