import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '../controls/IconButton';
import { Text } from '../primitives/Text';
import { TextSlot } from '../primitives/TextSlot';
import { createStyles } from '../theme/createStyles';
import { useLabels } from '../theme/labels';
import { useWidthClass } from '../theme/useWidthClass';
import { Column, Row } from './Stack';

interface TopBarProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Rendered below the title when compact and beside it otherwise. */
  children?: ReactNode;
}

/** The bar of a full-window task. Pass it to Screen as topBar. */
export function TopBar({
  title,
  subtitle,
  onClose,
  children,
}: TopBarProps): ReactNode {
  const styles = useStyles();
  const labels = useLabels();
  const isCompact = useWidthClass() === 'compact';

  return (
    <View style={isCompact ? styles.compact : styles.wide}>
      <Row gap="xs" flex={isCompact ? undefined : 1}>
        <IconButton icon="close" label={labels.close} onPress={onClose} />
        <Column flex={1} style={styles.titles}>
          <Text variant="bodyStrong" numberOfLines={1} heading>
            {title}
          </Text>
          <TextSlot variant="small" tone="secondary" numberOfLines={1}>
            {subtitle}
          </TextSlot>
        </Column>
      </Row>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  titles: { paddingRight: spacing.md },
  compact: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
  },
  wide: {
    alignItems: 'center',
    backgroundColor: colors.card,
    borderBottomColor: colors.divider,
    borderBottomWidth: 1,
    flexDirection: 'row',
    gap: spacing.lg,
    paddingLeft: spacing.md,
    paddingRight: spacing.xl,
    paddingVertical: spacing.sm,
  },
}));
