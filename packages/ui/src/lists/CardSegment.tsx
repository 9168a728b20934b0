import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from '../layout/Divider';
import { createStyles } from '../theme/createStyles';
import { useGutters } from '../theme/useGutters';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  /** Rendered in the first segment only. */
  header?: ReactNode;
  children: ReactNode;
}

/** One row's part of a card. A virtualised list has no view around all rows. */
export function CardSegment({
  isFirst,
  isLast,
  header,
  children,
}: CardSegmentProps): ReactNode {
  const styles = useStyles();
  const gutters = useGutters();

  return (
    <View
      style={[
        styles.segment,
        { paddingHorizontal: gutters.card },
        isFirst && styles.first,
        isLast && styles.last,
      ]}
    >
      {isFirst && header}
      {/* Above the row, because FlashList lets the next cell overlap by up to one pixel. */}
      {(!isFirst || Boolean(header)) && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  segment: {
    backgroundColor: colors.card,
    borderColor: colors.divider,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  first: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    borderTopWidth: 1,
    paddingTop: spacing.xs,
  },
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    borderBottomWidth: 1,
    paddingBottom: spacing.xs,
  },
}));
