import type { TankGauge } from '@forecount/offline-store';
import {
  Badge,
  Column,
  createStyles,
  Figure,
  Row,
  Text,
  useTheme,
  type Tone,
} from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '@/formatting/useFormatters';

/** The usual time between an order and its delivery. */
const WARNING_DAY_COUNT = 2;
const GAUGE_SIZE = 80;

interface TankCrossSectionProps {
  fillRatio: number;
  tone: Tone;
}

function TankCrossSection({
  fillRatio,
  tone,
}: TankCrossSectionProps): ReactNode {
  const { t } = useTranslation('fuel');
  const { formatPercent } = useFormatters();
  const styles = useStyles();
  const { bar, fill } = useTheme().tones[tone];
  const percent = formatPercent(Math.round(fillRatio * 100));

  return (
    <View
      accessible
      role="img"
      aria-label={t('gauges.fill', { percent })}
      style={[styles.tank, { borderColor: bar }]}
    >
      <View
        style={[
          styles.level,
          {
            backgroundColor: fill,
            borderTopColor: bar,
            height: `${fillRatio * 100}%`,
          },
        ]}
      />
      <Text
        variant="smallStrong"
        maxFontSizeMultiplier={1.4}
        tabular
        style={fillRatio > 0.5 ? styles.lowerLabel : styles.upperLabel}
      >
        {percent}
      </Text>
    </View>
  );
}

export function TankGaugeRow({ gauge }: { gauge: TankGauge }): ReactNode {
  const { t } = useTranslation(['fuel', 'products']);
  const { formatQuantity, formatUnit } = useFormatters();
  const styles = useStyles();
  const { product, remainingDayCount } = gauge;
  const needsDelivery =
    gauge.isLowStock ||
    (remainingDayCount !== null && remainingDayCount <= WARNING_DAY_COUNT);

  function getStatusLabel(): string | undefined {
    if (remainingDayCount === null) {
      return gauge.isLowStock ? t('products:lowStock') : undefined;
    }
    return remainingDayCount === 0
      ? t('gauges.lessThanOneDay')
      : t('gauges.daysLeft', { count: remainingDayCount });
  }
  const statusLabel = getStatusLabel();

  return (
    <Row gap="lg" style={styles.row}>
      <TankCrossSection
        fillRatio={gauge.fillRatio}
        tone={needsDelivery ? 'warning' : 'accent'}
      />
      <Column flex={1} gap="xs">
        <Row gap="sm" wrap>
          <Text variant="bodyStrong" numberOfLines={2}>
            {product.name}
          </Text>
          {statusLabel !== undefined && (
            <Badge
              label={statusLabel}
              tone={needsDelivery ? 'warning' : 'secondary'}
              icon={needsDelivery ? 'alert-outline' : undefined}
            />
          )}
        </Row>
        <Row gap="xs" align="baseline" wrap>
          <Figure
            value={formatQuantity(gauge.level)}
            unit={formatUnit(gauge.level, product.unit)}
            size="small"
          />
          <Text variant="small" tone="secondary" tabular>
            {t('gauges.capacity', {
              count: gauge.tankCount,
              capacity: formatQuantity(gauge.capacity, product.unit),
            })}
          </Text>
        </Row>
        <Text variant="small" tone="secondary" tabular>
          {t('gauges.room', {
            quantity: formatQuantity(gauge.freeCapacity, product.unit),
          })}
        </Text>
      </Column>
    </Row>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  row: { paddingVertical: spacing.xs },
  tank: {
    alignItems: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    height: GAUGE_SIZE,
    justifyContent: 'center',
    overflow: 'hidden',
    width: GAUGE_SIZE,
  },
  level: {
    borderTopWidth: 2,
    bottom: 0,
    left: 0,
    position: 'absolute',
    right: 0,
  },
  // The label stays clear of the level's line.
  lowerLabel: { marginTop: spacing.xl },
  upperLabel: { marginBottom: spacing.xl },
}));
