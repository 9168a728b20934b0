import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Row } from '../layout/Stack';
import { Text } from '../primitives/Text';
import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/ThemeProvider';
import {
  calculateOffset,
  calculateTicks,
  selectLabelIndexes,
} from './chartScale';

export interface ChartBar {
  key: string;
  value: number;
  /** The short text on the horizontal axis. */
  label: string;
  /** The text equivalent, such as "Friday 8 January: 49,022.40 MAD". */
  description: string;
}

interface BarChartProps {
  /** The accessible name. */
  label: string;
  bars: readonly ChartBar[];
  formatTick: (value: number) => string;
  selectedKey?: string | null;
  onSelect?: (key: string) => void;
  /** The minimum plot height. The chart grows to fill a taller parent. */
  height?: number;
}

/** Used until the first layout event. */
const INITIAL_PLOT_WIDTH = 300;
const CHARACTER_WIDTH = 8;
const BAR_WIDTH_RATIO = 0.6;
const MAX_BAR_WIDTH = 48;
const MIN_BAR_HEIGHT = 2;

export function BarChart({
  label,
  bars,
  formatTick,
  selectedKey,
  onSelect,
  height = 180,
}: BarChartProps): ReactNode {
  const styles = useStyles();
  const { colors, spacing, typography } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [plot, setPlot] = useState({ width: INITIAL_PLOT_WIDTH, height });

  const ticks = calculateTicks(bars.map((bar) => bar.value));
  const lineHeight = typography.caption.lineHeight * fontScale;
  const axisWidth =
    estimateTextWidth(
      ticks.map((tick) => formatTick(tick)),
      fontScale,
    ) + spacing.sm;
  const labelWidth =
    estimateTextWidth(
      bars.map((bar) => bar.label),
      fontScale,
    ) + spacing.sm;
  const slotWidth = plot.width / Math.max(bars.length, 1);
  const barWidth = Math.min(slotWidth * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);

  function getY(value: number): number {
    return calculateOffset(value, ticks, plot.height - 1);
  }

  function renderBar({ key, value }: ChartBar, index: number): ReactNode {
    if (value === 0) return null;
    const isSelected = key === selectedKey;
    const positiveColor = isSelected ? colors.accent : colors.chartBar;
    const barHeight = Math.max(Math.abs(getY(value) - getY(0)), MIN_BAR_HEIGHT);
    return (
      <Rect
        key={key}
        x={(index + 0.5) * slotWidth - barWidth / 2}
        y={value > 0 ? getY(0) - barHeight : getY(0)}
        width={barWidth}
        height={barHeight}
        rx={Math.min(spacing.xs, barWidth / 2, barHeight / 2)}
        fill={value > 0 ? positiveColor : colors.negative}
        fillOpacity={value > 0 || isSelected ? 1 : 0.65}
      />
    );
  }

  return (
    <View
      role="group"
      aria-label={label}
      style={{
        flexGrow: 1,
        paddingBottom: lineHeight + spacing.sm,
        paddingLeft: axisWidth,
        paddingTop: lineHeight / 2,
      }}
    >
      <View
        onLayout={(event) => setPlot(event.nativeEvent.layout)}
        style={{ flexGrow: 1, minHeight: height }}
      >
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width={plot.width} height={plot.height}>
            {ticks.map((tick) => (
              <Rect
                key={tick}
                y={Math.round(getY(tick))}
                width={plot.width}
                height={1}
                fill={colors.divider}
              />
            ))}
            {bars.map(renderBar)}
          </Svg>
          {ticks.map((tick) => (
            <Text
              key={tick}
              variant="caption"
              tone="secondary"
              align="right"
              style={[
                styles.axisLabel,
                {
                  left: -axisWidth - spacing.sm,
                  top: getY(tick) - lineHeight / 2,
                  width: axisWidth,
                },
              ]}
            >
              {formatTick(tick)}
            </Text>
          ))}
          {selectLabelIndexes(bars.length, plot.width, labelWidth).map(
            (index) => (
              <Text
                key={index}
                variant="caption"
                tone="secondary"
                align="center"
                style={[
                  styles.axisLabel,
                  {
                    left: (index + 0.5) * slotWidth - labelWidth / 2,
                    top: plot.height + spacing.sm,
                    width: labelWidth,
                  },
                ]}
              >
                {bars[index]?.label}
              </Text>
            ),
          )}
        </View>
        <Row align="stretch" style={StyleSheet.absoluteFill}>
          {bars.map(({ key, description }) =>
            onSelect ? (
              <Pressable
                key={key}
                role="radio"
                aria-label={description}
                aria-checked={key === selectedKey}
                onPress={() => onSelect(key)}
                style={({ pressed }) => [
                  styles.slot,
                  pressed && styles.pressedSlot,
                ]}
              />
            ) : (
              <View
                key={key}
                accessible
                role="img"
                aria-label={description}
                style={styles.slot}
              />
            ),
          )}
        </Row>
      </View>
    </View>
  );
}

function estimateTextWidth(
  texts: readonly string[],
  fontScale: number,
): number {
  return (
    Math.max(1, ...texts.map((text) => text.length)) *
    CHARACTER_WIDTH *
    fontScale
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  axisLabel: { position: 'absolute' },
  slot: { borderRadius: spacing.xs, flex: 1 },
  pressedSlot: { backgroundColor: colors.accent, opacity: 0.12 },
}));
