import type { PriceChange, PriceSchedule } from '@forecount/domain';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/formatting/useFormatters';

interface PriceLabels {
  formatEffectiveDate: (change: PriceChange) => string;
  /** Describes the next change, else the last one. */
  describeSchedule: (schedule: PriceSchedule) => string | undefined;
}

export function usePriceLabels(currency: string): PriceLabels {
  const { t } = useTranslation('products');
  const { formatDate, formatPrice } = useFormatters();

  function formatEffectiveDate({
    effectiveDate,
    effectiveTime,
  }: PriceChange): string {
    const date = formatDate(effectiveDate);
    return effectiveTime
      ? t('prices.dateTime', { date, time: effectiveTime })
      : date;
  }

  function describeSchedule({
    currentChange,
    nextChange,
  }: PriceSchedule): string | undefined {
    if (nextChange) {
      return t('prices.next', {
        price: formatPrice(nextChange.unitPrice, currency),
        date: formatEffectiveDate(nextChange),
      });
    }
    return currentChange
      ? t('prices.since', { date: formatEffectiveDate(currentChange) })
      : undefined;
  }

  return { formatEffectiveDate, describeSchedule };
}
