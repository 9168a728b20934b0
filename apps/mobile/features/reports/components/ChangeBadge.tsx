import { Badge } from '@forecount/ui';
import type { ReactNode } from 'react';

import { useFormatters } from '@/formatting/useFormatters';

export function ChangeBadge({
  changePct,
}: {
  changePct: number | null;
}): ReactNode {
  const { formatPercentChange } = useFormatters();
  if (changePct === null) {
    return null;
  }
  const isDecrease = changePct < 0;
  return (
    <Badge
      label={formatPercentChange(changePct)}
      tone={isDecrease ? 'negative' : 'positive'}
      icon={isDecrease ? 'trending-down' : 'trending-up'}
    />
  );
}
