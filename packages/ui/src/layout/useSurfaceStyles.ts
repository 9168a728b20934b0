import { createStyles } from '../theme/createStyles';

/** The card surface, shared by Card and by lists that look like a card. */
export const useSurfaceStyles = createStyles(({ colors, radius }) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.divider,
    borderRadius: radius.card,
    borderWidth: 1,
    boxShadow: `0 1px 2px ${colors.shadow}`,
  },
  accent: { backgroundColor: colors.accent, borderColor: colors.accent },
  selected: {
    borderColor: colors.accent,
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
  },
}));
