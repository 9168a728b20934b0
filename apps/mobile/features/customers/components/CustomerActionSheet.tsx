import type { Customer, Station } from '@forecount/domain';
import { type ReactNode, useState } from 'react';

import { useBusinessDate } from '@/workspace/useBusinessDate';

import { CustomerPaymentSheet } from './CustomerPaymentSheet';
import { CustomerSheet } from './CustomerSheet';
import { StatementSheet } from './StatementSheet';

export type CustomerAction = 'edit' | 'payment' | 'statement';

interface CustomerActionSheetProps {
  action: CustomerAction;
  station: Station;
  customer: Customer;
  onClose: () => void;
}

/** A screen renders this outside its detail pane, which a rotation can unmount. */
export function CustomerActionSheet({
  action,
  customer,
  ...sheetProps
}: CustomerActionSheetProps): ReactNode {
  // A sheet that is open at midnight stays on its date.
  const [date] = useState(useBusinessDate(sheetProps.station));

  if (action === 'payment') {
    return (
      <CustomerPaymentSheet
        {...sheetProps}
        date={date}
        customerId={customer.id}
      />
    );
  }
  if (action === 'statement') {
    return <StatementSheet {...sheetProps} customer={customer} />;
  }
  return <CustomerSheet {...sheetProps} customer={customer} />;
}
