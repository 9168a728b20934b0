import {
  ATTENTION_DAY_COUNT,
  type AttentionItem,
  type FlaggedVariance,
  type NamedRecord,
} from '@forecount/domain';
import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { joinLabels } from '@/formatting/joinLabels';
import { useFormatters } from '@/formatting/useFormatters';
import { useUserName } from '@/workspace/useUserName';

interface AttentionText {
  title: string;
  detail: string;
}

export function useAttentionText(
  currency: string,
): (item: AttentionItem) => AttentionText {
  const { t } = useTranslation('attention');
  const { formatCurrency, formatDate, formatPercent, formatQuantity } =
    useFormatters();
  const getUserName = useUserName();

  function formatNames(records: readonly NamedRecord[]): string {
    const names = records.map(({ name }) => name);
    return names.length > 2
      ? t('names', { name: names[0], count: names.length - 1 })
      : names.join(', ');
  }

  function describeVariance(
    { product, variance, variancePct, varianceValue }: FlaggedVariance,
    productCount: number,
  ): AttentionText {
    const direction = Big(variance).gt(0) ? 'short' : 'over';
    const details = [formatCurrency(Math.abs(varianceValue), currency)];
    if (variancePct !== null) {
      const percentage = formatPercent(Big(variancePct).abs().toFixed());
      details.push(t('cumulative_variance.share', { percentage }));
    }
    if (productCount > 1) {
      details.push(
        t('cumulative_variance.others', { count: productCount - 1 }),
      );
    }
    return {
      title: t(`cumulative_variance.${direction}`, {
        name: product.name,
        quantity: formatQuantity(Big(variance).abs().toFixed(), product.unit),
        dayCount: ATTENTION_DAY_COUNT,
      }),
      detail: joinLabels(...details),
    };
  }

  return (item) => {
    const amount =
      'amount' in item ? formatCurrency(item.amount, currency) : '';
    const date = 'date' in item ? formatDate(item.date, 'short') : '';
    switch (item.type) {
      case 'cash_shortage':
        return {
          title: t('cash_shortage.title', { amount }),
          detail: t('cash_shortage.detail', { count: item.dayCount, date }),
        };
      case 'shift_shortage': {
        const count = item.shiftCount;
        const name = getUserName(item.userId);
        return {
          title: t('shift_shortage.title', { count, amount }),
          detail: t('shift_shortage.detail', { count, name, date }),
        };
      }
      case 'cumulative_variance':
        return describeVariance(item.largestVariance, item.productCount);
      case 'daily_variance':
        return {
          title: t('daily_variance.title', { count: item.dayCount }),
          detail: t('latest', { count: item.dayCount, date }),
        };
      case 'missing_days':
      case 'open_days':
      case 'awaiting_approval':
        return {
          title: t(`${item.type}.title`, { count: item.dayCount }),
          detail: t('oldest', { count: item.dayCount, date }),
        };
      case 'late_entries':
        return {
          title: t('late_entries.title', { count: item.entryCount }),
          detail: t('late_entries.detail'),
        };
      case 'low_stock':
      case 'over_limit':
      case 'overdue_debt':
        return {
          title: t(`${item.type}.title`, { count: item.records.length }),
          detail: formatNames(item.records),
        };
      case 'unassigned_credit':
        return {
          title: t('unassigned_credit.title', { amount }),
          detail: t('unassigned_credit.detail'),
        };
    }
  };
}
