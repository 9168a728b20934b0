import type { ReactNode } from 'react';
import { Pressable, View, type ViewProps } from 'react-native';

import {
  useAsyncHandler,
  type AsyncHandler,
} from '../controls/useAsyncHandler';
import { createStyles } from '../theme/createStyles';

export interface RowFrameProps extends Pick<
  ViewProps,
  'aria-checked' | 'aria-label' | 'children' | 'role' | 'style' | 'testID'
> {
  onPress?: AsyncHandler;
  /** Highlights the row. A pressable row with this prop has the radio role. */
  selected?: boolean;
  disabled?: boolean;
}

/** The press handling and highlight that list rows and table rows share. */
export function RowFrame({
  onPress,
  selected,
  disabled,
  style,
  ...viewProps
}: RowFrameProps): ReactNode {
  const styles = useStyles();
  const { isPending, runHandler } = useAsyncHandler(onPress);
  const rowStyle = [styles.row, selected && styles.selected, style];

  if (!onPress) return <View {...viewProps} style={rowStyle} />;
  return (
    <Pressable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      aria-busy={isPending}
      {...viewProps}
      disabled={disabled}
      onPress={runHandler}
      style={({ pressed }) => [
        rowStyle,
        styles.pressable,
        pressed && styles.pressed,
        (disabled || isPending) && styles.disabled,
      ]}
    />
  );
}

const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  // The highlight extends into the card's padding, so the text stays aligned.
  row: {
    borderRadius: radius.control,
    justifyContent: 'center',
    marginHorizontal: -spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  pressable: { minHeight: sizes.touchTarget },
  selected: { backgroundColor: colors.tint },
  pressed: { backgroundColor: colors.divider },
  disabled: { opacity: 0.48 },
}));
