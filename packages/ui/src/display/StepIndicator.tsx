import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Row } from '../layout/Stack';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { createStyles } from '../theme/createStyles';
import { useLabels } from '../theme/labels';

export interface Step {
  label: string;
  status: 'done' | 'current' | 'pending';
  onPress?: () => void;
}

interface StepIndicatorProps {
  steps: readonly Step[];
  /** Puts each label beside (inline) or below (stacked) its marker. */
  layout?: 'inline' | 'stacked';
}

export function StepIndicator({
  steps,
  layout = 'inline',
}: StepIndicatorProps): ReactNode {
  const styles = useStyles();
  const isInline = layout === 'inline';

  return (
    <Row
      wrap={isInline}
      align={isInline ? 'center' : 'flex-start'}
      style={isInline && styles.inlineRow}
    >
      {steps.map((step, index) => (
        <Fragment key={step.label}>
          {isInline && index > 0 && <View style={styles.connector} />}
          <StepItem step={step} stepNumber={index + 1} isInline={isInline} />
        </Fragment>
      ))}
    </Row>
  );
}

interface StepItemProps {
  step: Step;
  stepNumber: number;
  isInline: boolean;
}

function StepItem({ step, stepNumber, isInline }: StepItemProps): ReactNode {
  const styles = useStyles();
  const labels = useLabels();
  const { label, status, onPress } = step;
  const isCurrent = status === 'current';
  const statusLabels = {
    done: labels.stepDone,
    current: labels.stepCurrent,
    pending: labels.stepPending,
  };
  const itemProps = {
    'aria-label': `${label}, ${statusLabels[status]}`,
    style: isInline ? styles.inlineItem : styles.stackedItem,
  };
  const content = (
    <>
      <View style={[styles.marker, styles[status]]}>
        {status === 'done' ? (
          <Icon name="check" size={18} tone="positive" />
        ) : (
          <Text
            variant="smallStrong"
            tone={isCurrent ? 'onAccent' : 'secondary'}
            maxFontSizeMultiplier={1.3}
          >
            {stepNumber}
          </Text>
        )}
      </View>
      <Text
        variant={isInline ? 'small' : 'caption'}
        tone={isCurrent ? 'default' : 'secondary'}
        numberOfLines={1}
        style={isCurrent && styles.currentLabel}
      >
        {label}
      </Text>
    </>
  );

  if (!onPress)
    return (
      <View accessible role="img" {...itemProps}>
        {content}
      </View>
    );
  return (
    <Touchable onPress={() => onPress()} {...itemProps}>
      {content}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, fonts, radius, sizes, spacing }) => ({
  inlineRow: { columnGap: spacing.md, flexShrink: 1 },
  inlineItem: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  stackedItem: { alignItems: 'center', flex: 1, gap: spacing.xs },
  connector: { backgroundColor: colors.divider, height: 1, width: spacing.xl },
  marker: {
    alignItems: 'center',
    borderRadius: radius.pill,
    height: 28,
    justifyContent: 'center',
    width: 28,
  },
  done: { backgroundColor: colors.positiveFill },
  current: { backgroundColor: colors.accent },
  pending: { borderColor: colors.inputBorder, borderWidth: 1 },
  currentLabel: { fontFamily: fonts.semibold },
}));
