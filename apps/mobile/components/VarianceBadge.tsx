import { Badge } from '@forecount/ui';
import Big from 'big.js';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/formatting/useFormatters';

interface VarianceBadgeProps {
  /** Positive for a loss; null when the product was not counted. */
  variance: string | null;
  unit: string;
  /** True when the variance exceeds the station's tolerance. */
  isFlagged: boolean;
}

export function VarianceBadge({
  variance,
  unit,
  isFlagged,
}: VarianceBadgeProps): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();

  if (variance === null) {
    return <Badge label={t('difference.notCounted')} tone="secondary" />;
  }
  if (Big(variance).eq(0)) {
    return (
      <Badge label={t('difference.matches')} tone="positive" icon="check" />
    );
  }
  const value = formatQuantity(Big(variance).abs().toFixed(), unit);
  return (
    <Badge
      label={t(Big(variance).gt(0) ? 'difference.short' : 'difference.over', {
        value,
      })}
      tone={isFlagged ? 'negative' : 'secondary'}
      icon={isFlagged ? 'alert-outline' : undefined}
    />
  );
}
