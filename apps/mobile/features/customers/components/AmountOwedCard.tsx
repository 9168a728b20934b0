import { calculateLimitExcess, type Customer } from '@forecount/domain';
import {
  Badge,
  BarListRow,
  Card,
  Column,
  Figure,
  Row,
  Text,
} from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/formatting/useFormatters';

interface AmountOwedCardProps {
  customer: Customer;
  currency: string;
}

export function AmountOwedCard({
  customer,
  currency,
}: AmountOwedCardProps): ReactNode {
  const { t } = useTranslation('customers');
  const { formatAmount } = useFormatters();
  const isPrepaid = customer.amountOwed < 0;

  return (
    <Card
      grow
      testID="amount-owed"
      title={t(isPrepaid ? 'amountPrepaid' : 'amountOwed')}
    >
      <Figure
        value={formatAmount(Math.abs(customer.amountOwed), currency)}
        unit={currency}
        tone={isPrepaid ? 'positive' : 'default'}
      />
      <CreditLimitUsage customer={customer} currency={currency} />
      {customer.note !== '' && (
        <Text variant="small" tone="secondary">
          {customer.note}
        </Text>
      )}
    </Card>
  );
}

function CreditLimitUsage({
  customer,
  currency,
}: AmountOwedCardProps): ReactNode {
  const { t } = useTranslation('customers');
  const { formatAmount, formatCurrency } = useFormatters();
  const { amountOwed, creditLimit } = customer;

  if (creditLimit === null) {
    return (
      <Row>
        <Badge tone="secondary" label={t('noLimit')} />
      </Row>
    );
  }
  const isOverLimit = calculateLimitExcess(customer) > 0;
  const amount = formatCurrency(Math.abs(creditLimit - amountOwed), currency);
  return (
    <Column gap="sm">
      <BarListRow
        label={t('creditLimit')}
        value={formatAmount(creditLimit, currency)}
        ratio={amountOwed / creditLimit}
        tone={isOverLimit ? 'negative' : 'accent'}
      />
      <Row>
        {isOverLimit ? (
          <Badge
            tone="negative"
            icon="alert-outline"
            label={t('limitExcess', { amount })}
          />
        ) : (
          <Badge tone="secondary" label={t('creditAvailable', { amount })} />
        )}
      </Row>
    </Column>
  );
}
