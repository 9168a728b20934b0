import type { ReactNode, Ref } from 'react';
import { View, type ViewInstance } from 'react-native';

import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { createStyles } from '../theme/createStyles';
import { InputFrame, type InputFrameProps } from './InputFrame';
import type { Option } from './options';

export interface SegmentedControlProps<
  Value extends string,
> extends InputFrameProps {
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  disabled?: boolean;
  ref?: Ref<ViewInstance>;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  disabled = false,
  ref,
  ...frameProps
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();

  return (
    <InputFrame {...frameProps}>
      <View
        ref={ref}
        role="radiogroup"
        aria-label={frameProps.label}
        style={styles.track}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              disabled={disabled || option.disabled}
              onPress={() => onChange(option.value)}
              style={[styles.segment, isSelected && styles.selected]}
            >
              <Text
                variant="smallStrong"
                tone={isSelected ? 'accent' : 'secondary'}
                align="center"
              >
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </InputFrame>
  );
}

const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  track: {
    backgroundColor: colors.muted,
    borderRadius: radius.control,
    boxShadow: `inset 0 0 0 1px ${colors.divider}`,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  segment: {
    borderColor: 'transparent',
    borderRadius: radius.control,
    borderWidth: 1,
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
  selected: { backgroundColor: colors.tint, borderColor: colors.accent },
}));
