import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useGutters } from '../theme/useGutters';
import { useWidthClass } from '../theme/useWidthClass';

interface SummaryLayoutProps {
  summary: ReactNode;
  summaryWidth?: number;
  /** Fills a non-scrolling Screen, so that children can be a List. */
  fill?: boolean;
  children: ReactNode;
}

/**
 * Puts summary beside children when expanded and below them otherwise. The
 * element tree is the same in both cases, so rotation keeps input state.
 */
export function SummaryLayout({
  summary,
  summaryWidth = 300,
  fill = false,
  children,
}: SummaryLayoutProps): ReactNode {
  const isExpanded = useWidthClass() === 'expanded';
  const gap = useGutters().section;

  return (
    <View
      style={[
        { gap, flexDirection: isExpanded ? 'row' : 'column' },
        fill && { flex: 1 },
      ]}
    >
      <View style={[{ gap }, (isExpanded || fill) && { flex: 1 }]}>
        {children}
      </View>
      {Boolean(summary) && (
        <View style={[{ gap }, isExpanded && { width: summaryWidth }]}>
          {summary}
        </View>
      )}
    </View>
  );
}
