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
}

export function SwitchRow({
  label,
  hint,
  value,
  onChange,
  disabled,
}: SwitchRowProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Row gap="md">
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.texts}
      >
        <Text variant="bodyStrong">{label}</Text>
        <TextSlot variant="small" tone="secondary">
          {hint}
        </TextSlot>
      </Pressable>
      <Switch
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
  control: { alignSelf: 'center' },
});
