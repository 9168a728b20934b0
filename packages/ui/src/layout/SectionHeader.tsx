import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type Action } from '../controls/Button';
import { Text } from '../primitives/Text';
import { TextSlot } from '../primitives/TextSlot';
import { spacing } from '../theme/tokens';
import { Row } from './Stack';

interface SectionHeaderProps {
  title: string;
  /** A total or a badge at the end of the line. */
  trailing?: ReactNode;
  action?: Action;
}

export function SectionHeader({
  title,
  trailing,
  action,
}: SectionHeaderProps): ReactNode {
  return (
    <Row gap="md" justify="space-between">
      <Text variant="overline" heading>
        {title}
      </Text>
      <TextSlot variant="smallStrong" tone="secondary" tabular>
        {trailing}
      </TextSlot>
      {action && (
        // The margin keeps the link's touch target from increasing the row height.
        <View style={{ marginVertical: -spacing.md }}>
          <Button variant="link" {...action} />
        </View>
      )}
    </Row>
  );
}
