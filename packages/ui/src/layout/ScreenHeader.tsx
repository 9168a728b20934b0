import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '../controls/IconButton';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { TextSlot } from '../primitives/TextSlot';
import { Touchable } from '../primitives/Touchable';
import { useLabels } from '../theme/labels';
import { spacing } from '../theme/tokens';
import { useWidthClass } from '../theme/useWidthClass';
import { Column, Row } from './Stack';

export interface ScreenHeaderProps {
  title: string;
  /** Small uppercase text above the title. */
  eyebrow?: string;
  subtitle?: string;
  /** Wrap below the title when they leave it too little width. */
  actions?: ReactNode;
  onBack?: () => void;
  /** Makes the title a button with a chevron. */
  onTitlePress?: () => void;
  /** The accessible name of the title button. Defaults to title. */
  titleLabel?: string;
}

const MIN_TITLE_WIDTH = 260;
const MIN_COMPACT_TITLE_WIDTH = 140;

export function ScreenHeader({
  title,
  eyebrow,
  subtitle,
  actions,
  onBack,
  onTitlePress,
  titleLabel,
}: ScreenHeaderProps): ReactNode {
  const labels = useLabels();
  const isCompact = useWidthClass() === 'compact';
  const { fontScale } = useWindowDimensions();
  const minTitleWidth =
    (isCompact ? MIN_COMPACT_TITLE_WIDTH : MIN_TITLE_WIDTH) * fontScale;
  const titleText = (
    <Text variant={isCompact ? 'title' : 'display'} numberOfLines={3} heading>
      {title}
    </Text>
  );

  return (
    <Row gap="md" justify="space-between" wrap>
      <Row
        gap="xs"
        style={[styles.group, { flexBasis: minTitleWidth, flexGrow: 1 }]}
      >
        {onBack && (
          <View style={styles.backButton}>
            <IconButton
              icon="arrow-left"
              label={labels.back}
              onPress={onBack}
            />
          </View>
        )}
        <Column style={styles.titles}>
          <TextSlot variant="overline" numberOfLines={1}>
            {eyebrow}
          </TextSlot>
          {onTitlePress ? (
            <Touchable
              aria-label={titleLabel ?? title}
              onPress={() => onTitlePress()}
              style={styles.titleButton}
            >
              {titleText}
              <Icon name="chevron-down" size={26} />
            </Touchable>
          ) : (
            titleText
          )}
          <TextSlot variant="small" tone="secondary">
            {subtitle}
          </TextSlot>
        </Column>
      </Row>
      {Boolean(actions) && (
        <Row gap="sm" wrap style={styles.group}>
          {actions}
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { maxWidth: '100%' },
  backButton: { marginLeft: -spacing.md },
  titles: { flexShrink: 1, gap: spacing.xs },
  titleButton: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    marginVertical: -spacing.sm,
    paddingVertical: spacing.sm,
  },
});
