import { createStyles } from '../theme/createStyles';

export const useInputStyles = createStyles(
  ({ colors, radius, sizes, spacing, typography }) => ({
    box: {
      alignItems: 'center',
      backgroundColor: colors.card,
      borderColor: colors.inputBorder,
      borderRadius: radius.control,
      borderWidth: 1,
      flexDirection: 'row',
      gap: 6,
      minHeight: sizes.input,
      paddingHorizontal: spacing.md,
    },
    muted: { backgroundColor: colors.muted },
    disabled: { backgroundColor: colors.muted, borderColor: colors.divider },
    // An inset shadow thickens the border without moving the content.
    focused: {
      borderColor: colors.accent,
      boxShadow: `inset 0 0 0 1px ${colors.accent}`,
    },
    invalid: {
      backgroundColor: colors.negativeFill,
      borderColor: colors.negative,
      boxShadow: `inset 0 0 0 1px ${colors.negative}`,
    },
    text: {
      alignSelf: 'stretch',
      color: colors.text,
      flex: 1,
      fontFamily: typography.body.fontFamily,
      fontSize: typography.body.fontSize,
      minWidth: 0,
      outlineStyle: 'solid',
      outlineWidth: 0,
      paddingHorizontal: 0,
      paddingVertical: spacing.md,
    },
    multiline: { maxHeight: 200, minHeight: 96, textAlignVertical: 'top' },
    unit: { maxWidth: '45%' },
  }),
);
