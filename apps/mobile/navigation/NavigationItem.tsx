import { createStyles, Icon, Text, Touchable } from '@forecount/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Destination } from './destinations';

/** Five tab labels have to fit across a phone. */
const MAX_STACKED_LABEL_SCALE = 1.2;

interface NavigationItemProps {
  destination: Destination;
  isSelected: boolean;
  variant: 'tab' | 'rail' | 'sidebar';
}

export function NavigationItem({
  destination,
  isSelected,
  variant,
}: NavigationItemProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t(`navigation.${destination.id}`);
  const tone = isSelected ? 'accent' : 'secondary';

  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => router.navigate(destination.href)}
      style={[
        styles.item,
        styles[variant],
        isSelected && variant !== 'tab' && styles.selected,
      ]}
    >
      <Icon
        name={destination.icon}
        tone={tone}
        size={variant === 'sidebar' ? 22 : 24}
      />
      {variant === 'sidebar' ? (
        <Text variant={isSelected ? 'bodyStrong' : 'bodyMedium'} tone={tone}>
          {label}
        </Text>
      ) : (
        <Text
          variant={isSelected ? 'captionStrong' : 'caption'}
          tone={tone}
          align="center"
          numberOfLines={variant === 'tab' ? 1 : 2}
          maxFontSizeMultiplier={MAX_STACKED_LABEL_SCALE}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  item: {
    alignItems: 'center',
    borderRadius: radius.control,
    minHeight: sizes.touchTarget,
  },
  tab: { flex: 1, gap: spacing.xs, paddingVertical: spacing.sm },
  rail: { gap: spacing.xs, paddingVertical: spacing.sm },
  sidebar: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  selected: { backgroundColor: colors.tint },
}));
