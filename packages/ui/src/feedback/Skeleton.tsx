import type { ReactNode } from 'react';
import { View, type DimensionValue } from 'react-native';

import { Card } from '../layout/Card';
import { Grid } from '../layout/Grid';
import { Column, Row } from '../layout/Stack';
import { useLabels } from '../theme/labels';
import { useTheme } from '../theme/ThemeProvider';

interface SkeletonProps {
  /** The shape of the content that is loading: rows in a card, rows without one, or stat cards. */
  variant?: 'rows' | 'plain' | 'cards';
  count?: number;
}

export function Skeleton({
  variant = 'rows',
  count = 3,
}: SkeletonProps): ReactNode {
  const labels = useLabels();
  const indexes = Array.from({ length: count }, (_, index) => index);
  const RowContainer = variant === 'plain' ? Column : Card;

  return (
    <View accessible role="progressbar" aria-label={labels.loading} aria-busy>
      {variant !== 'cards' ? (
        <RowContainer gap="xl">
          {indexes.map((index) => (
            <SkeletonRow key={index} />
          ))}
        </RowContainer>
      ) : (
        <Grid>
          {indexes.map((index) => (
            <SkeletonCard key={index} />
          ))}
        </Grid>
      )}
    </View>
  );
}

function SkeletonRow(): ReactNode {
  return (
    <Row gap="md">
      <SkeletonBlock width={40} height={40} />
      <Column flex={1} gap="sm">
        <SkeletonBlock width="50%" height={14} />
        <SkeletonBlock width="30%" height={12} />
      </Column>
      <SkeletonBlock width={64} height={20} />
    </Row>
  );
}

function SkeletonCard(): ReactNode {
  return (
    <Card gap="lg">
      <SkeletonBlock width="30%" height={12} />
      <SkeletonBlock width="70%" height={32} />
      <SkeletonBlock width="45%" height={12} />
    </Card>
  );
}

function SkeletonBlock(size: {
  width: DimensionValue;
  height: number;
}): ReactNode {
  const { colors, radius } = useTheme();
  return (
    <View
      style={{
        ...size,
        backgroundColor: colors.divider,
        borderRadius: radius.control,
      }}
    />
  );
}
