import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '../layout/Stack';
import { TextSlot } from '../primitives/TextSlot';
import { Touchable } from '../primitives/Touchable';
import type { Tone } from '../theme/colors';
import { sizes, spacing } from '../theme/tokens';
import { KeyValueRow } from './KeyValueRow';
import { ProgressBar } from './ProgressBar';

interface BarListRowProps {
  label: string;
  value: ReactNode;
  /** The bar's length, from 0 to 1. */
  ratio: number;
  tone?: Tone;
  caption?: string;
  /** Renders label in bold. */
  strong?: boolean;
  onPress?: () => void;
}

export function BarListRow({
  label,
  value,
  ratio,
  tone,
  caption,
  strong,
  onPress,
}: BarListRowProps): ReactNode {
  const content = (
    <Column gap="xs">
      <KeyValueRow label={label} value={value} strong={strong} />
      <View aria-hidden>
        <ProgressBar label={label} ratio={ratio} tone={tone} />
      </View>
      <TextSlot variant="caption" tone="secondary">
        {caption}
      </TextSlot>
    </Column>
  );

  if (!onPress) return content;
  return (
    <Touchable onPress={() => onPress()} style={styles.button}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.xs,
  },
});
