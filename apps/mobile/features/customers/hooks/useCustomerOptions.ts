import type { Customer } from '@forecount/domain';
import type { Option } from '@forecount/ui';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/formatting/useFormatters';

/** Describes each customer by what they owe. */
export function useCustomerOptions(
  customers: readonly Customer[],
  currency: string,
): Option<string>[] {
  const { t } = useTranslation('customers');
  const { formatCurrency } = useFormatters();

  function describeAmountOwed(amountOwed: number): string {
    if (amountOwed === 0) {
      return t('owesNothing');
    }
    return t(amountOwed > 0 ? 'owes' : 'prepaid', {
      amount: formatCurrency(Math.abs(amountOwed), currency),
    });
  }

  return customers.map(({ id, name, amountOwed }) => ({
    value: id,
    label: name,
    description: describeAmountOwed(amountOwed),
  }));
}
