import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '../layout/Stack';
import { Text } from '../primitives/Text';
import { TextSlot } from '../primitives/TextSlot';
import type { Tone } from '../theme/colors';
import { spacing } from '../theme/tokens';

interface KeyValueProps {
  label: string;
  /** A string is rendered as a bold figure. */
  value: ReactNode;
  tone?: Tone;
  testID?: string;
}

interface KeyValueRowProps extends KeyValueProps {
  /** Renders label in bold, as for a total. */
  strong?: boolean;
  /** Adds the vertical padding that a row needs between dividers. */
  padded?: boolean;
}

export function KeyValueRow({
  label,
  value,
  tone,
  strong = false,
  padded = false,
  testID,
}: KeyValueRowProps): ReactNode {
  return (
    <Row
      testID={testID}
      justify="flex-end"
      wrap
      style={[styles.row, padded && styles.padded]}
    >
      <Text
        variant={strong ? 'bodyStrong' : 'small'}
        tone={strong ? 'default' : 'secondary'}
        style={styles.label}
      >
        {label}
      </Text>
      <TextSlot variant="bodyStrong" tone={tone} align="right" tabular>
        {value}
      </TextSlot>
    </Row>
  );
}

export function KeyValueColumn({
  label,
  value,
  tone,
  testID,
}: KeyValueProps): ReactNode {
  return (
    <Column testID={testID} align="flex-start">
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
      <TextSlot variant="bodyStrong" tone={tone} tabular>
        {value}
      </TextSlot>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { columnGap: spacing.md },
  padded: { paddingVertical: 10 },
  label: { flexBasis: '35%', flexGrow: 1 },
});
