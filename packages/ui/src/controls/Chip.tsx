import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { createStyles } from '../theme/createStyles';
import { useGutters } from '../theme/useGutters';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Highlights the chip. Unless dropdown is set, the chip has the radio role. */
  selected?: boolean;
  /** Adds a chevron, for a chip that opens a picker. */
  dropdown?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  selected,
  dropdown = false,
  disabled,
  'aria-label': accessibleName,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const tone = selected ? 'accent' : 'default';
  const isRadio = selected !== undefined && !dropdown;

  return (
    <Touchable
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isRadio ? selected : undefined}
      aria-label={accessibleName ?? label}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={18} tone={tone} />}
        <Text
          variant={selected ? 'smallStrong' : 'smallMedium'}
          tone={tone}
          numberOfLines={1}
        >
          {label}
        </Text>
        {dropdown && <Icon name="chevron-down" size={18} tone={tone} />}
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls to the edges of the Screen. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const gutters = useGutters();

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.row, { marginHorizontal: -gutters.page }]}
      contentContainerStyle={[
        styles.rowContent,
        { paddingHorizontal: gutters.page },
      ]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
  },
  chip: {
    alignItems: 'center',
    backgroundColor: colors.card,
    borderColor: colors.divider,
    borderRadius: radius.pill,
    borderWidth: 1,
    flexDirection: 'row',
    gap: 6,
    minHeight: sizes.touchTarget - spacing.xs,
    paddingHorizontal: 14,
  },
  selected: { backgroundColor: colors.tint, borderColor: colors.tint },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: spacing.sm },
}));
