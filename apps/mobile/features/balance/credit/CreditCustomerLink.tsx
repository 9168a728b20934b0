import type { Customer } from '@forecount/domain';
import { Text, useOpenSheet } from '@forecount/ui';
import type { ReactNode } from 'react';

import { CreditCustomerSheet } from '@/features/customers/components/CreditCustomerSheet';
import { CreditLimitWarning } from '@/features/customers/components/CreditLimitWarning';
import { joinLabels } from '@/formatting/joinLabels';

import { InlineLink } from '../components/InlineLink';
import type { DraftRow } from '../draft/draftEntries';
import { useDraft, useDraftSelector } from '../draft/useDraft';
import { useWizard } from '../hooks/useWizard';
import { calculateUnsavedCredit, type SalesModel } from '../sales/salesModel';
import type { CreditFields } from './creditValues';

type CreditSale = CreditFields & { amount: number };

interface CreditCustomerLinkProps {
  model: SalesModel;
  row: DraftRow & { record: CreditSale | undefined };
  /** The row as it is typed. */
  sale: CreditSale;
  lineName: string;
  isReadOnly: boolean;
}

/** Names the customer and the reference of a credit sale, and warns beyond their limit. */
export function CreditCustomerLink({
  model,
  row,
  sale,
  lineName,
  isReadOnly,
}: CreditCustomerLinkProps): ReactNode {
  const { t } = model.context;
  const { detail, customers } = useWizard();
  const { updateRow } = useDraft();
  const openSheet = useOpenSheet();
  const customer = customers.find(({ id }) => id === sale.customerId);
  const description = joinLabels(customer?.name, sale.reference);

  function chooseCustomer(): void {
    openSheet((onClose) => (
      <CreditCustomerSheet
        station={detail.station}
        amount={sale.amount || null}
        value={sale}
        savedSale={row.record}
        onConfirm={({ customerId, reference }) =>
          updateRow(row, { customerId: customerId ?? '', reference })
        }
        onClose={onClose}
      />
    ));
  }

  if (
    isReadOnly ||
    !detail.station.enabledFeatures.includes('credit_customers')
  ) {
    return (
      description !== '' && (
        <Text variant="small" tone="secondary">
          {description}
        </Text>
      )
    );
  }
  const label = description || t('credit.chooseCustomer');
  return (
    <>
      <InlineLink
        icon="account-outline"
        label={label}
        aria-label={`${label}, ${lineName}`}
        onPress={chooseCustomer}
      />
      {customer && <UnsavedCreditWarning model={model} customer={customer} />}
    </>
  );
}

interface UnsavedCreditWarningProps {
  model: SalesModel;
  customer: Customer;
}

/** Counts every typed line of the customer, because they can pass the limit together. */
function UnsavedCreditWarning({
  model,
  customer,
}: UnsavedCreditWarningProps): ReactNode {
  const addedAmount = useDraftSelector((entries) =>
    calculateUnsavedCredit(model, entries, customer.id),
  );
  return (
    <CreditLimitWarning
      customer={customer}
      addedAmount={addedAmount}
      currency={model.context.currency}
    />
  );
}
