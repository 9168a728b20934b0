import { calculateLimitExcess, type Customer } from '@forecount/domain';
import { Banner } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/formatting/useFormatters';

interface CreditLimitWarningProps {
  customer: Customer;
  /** The credit that customer.amountOwed does not include yet. */
  addedAmount: number;
  currency: string;
}

/** Renders nothing while the customer stays within their limit. */
export function CreditLimitWarning({
  customer,
  addedAmount,
  currency,
}: CreditLimitWarningProps): ReactNode {
  const { t } = useTranslation('customers');
  const { formatCurrency } = useFormatters();
  const excess = calculateLimitExcess(customer, addedAmount);

  if (customer.creditLimit === null || excess === 0) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      title={t('limitWarning.title', {
        amount: formatCurrency(excess, currency),
      })}
      message={t('limitWarning.message', {
        name: customer.name,
        amount: formatCurrency(customer.amountOwed + addedAmount, currency),
        limit: formatCurrency(customer.creditLimit, currency),
      })}
    />
  );
}
