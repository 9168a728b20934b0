import type { CustomerTransaction } from '@forecount/offline-store';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/formatting/useFormatters';

/** Returns a function that names what was sold, or how a payment was made. */
export function useDescribeTransaction(): (
  transaction: CustomerTransaction,
) => string {
  const { t } = useTranslation(['customers', 'common']);
  const { formatQuantity } = useFormatters();

  return (transaction) => {
    if (transaction.entity === 'customerPayment') {
      return t('transactions.payment', {
        method: t(`common:paymentMethods.${transaction.record.paymentMethod}`),
      });
    }
    if (transaction.entity === 'fuelPayment') {
      return t('transactions.fuel');
    }
    if (transaction.entity === 'openingDebt') {
      return t('openingDebt');
    }
    const { product, record } = transaction;
    return product
      ? `${product.name} · ${formatQuantity(record.quantity, product.unit)}`
      : t('creditSale.title');
  };
}
