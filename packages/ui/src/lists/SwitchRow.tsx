import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Switch } from 'react-native';

import { Row } from '../layout/Stack';
import { Text } from '../primitives/Text';
import { TextSlot } from '../primitives/TextSlot';
import { lightColors } from '../theme/colors';
import { useTheme } from '../theme/ThemeProvider';
import { sizes, spacing } from '../theme/tokens';

export interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** Puts the switch first and hint beside label, for a filter outside a card. */
  inline?: boolean;
}

export function SwitchRow({
  label,
  hint,
  value,
  onChange,
  disabled,
  inline = false,
}: SwitchRowProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Row gap="md" style={inline && styles.inlineRow}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={inline ? styles.inlineTexts : styles.texts}
      >
        <Text variant={inline ? 'smallStrong' : 'bodyStrong'}>{label}</Text>
        <TextSlot variant="small" tone="secondary">
          {hint}
        </TextSlot>
      </Pressable>
      <Switch
        accessible
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        thumbColor={lightColors.card}
        trackColor={{ false: colors.inputBorder, true: colors.accent }}
        style={styles.control}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  texts: {
    flex: 1,
    justifyContent: 'center',
    minHeight: sizes.input,
    paddingVertical: spacing.sm,
  },
  inlineRow: {
    flexDirection: 'row-reverse',
    marginVertical: -spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  inlineTexts: {
    alignContent: 'center',
    columnGap: spacing.md,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  control: { alignSelf: 'center' },
});
