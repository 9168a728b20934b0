import { spacing } from './tokens';
import { useWidthClass } from './useWidthClass';

interface Gutters {
  /** Padding between the window edge and the content. */
  page: number;
  /** Horizontal padding inside a card. */
  card: number;
  /** Gap between cards. */
  section: number;
}

const COMPACT_GUTTERS = {
  page: spacing.lg,
  card: spacing.lg,
  section: spacing.md,
};
const WIDE_GUTTERS = {
  page: spacing.xl,
  card: spacing.lg + spacing.xs,
  section: spacing.lg,
};

export function useGutters(): Gutters {
  return useWidthClass() === 'compact' ? COMPACT_GUTTERS : WIDE_GUTTERS;
}
