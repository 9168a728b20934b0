import { Badge } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/formatting/useFormatters';

interface CashDifferenceBadgeProps {
  /** From calculateCashShortage: positive when cash is missing. */
  shortage: number;
  currency: string;
}

export function CashDifferenceBadge({
  shortage,
  currency,
}: CashDifferenceBadgeProps): ReactNode {
  const { t } = useTranslation();
  const { formatCurrency } = useFormatters();

  if (shortage === 0) {
    return (
      <Badge label={t('difference.matches')} tone="positive" icon="check" />
    );
  }
  const isShort = shortage > 0;
  const value = formatCurrency(Math.abs(shortage), currency);
  return (
    <Badge
      label={t(isShort ? 'difference.short' : 'difference.over', { value })}
      tone={isShort ? 'negative' : 'warning'}
      icon="alert-outline"
    />
  );
}
