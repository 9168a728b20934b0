import {
  buildCreditAssignmentEdits,
  canEditEntry,
  type Station,
} from '@forecount/domain';
import type { CreditSale } from '@forecount/offline-store';
import { Banner, Sheet } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ClosedDateNotice } from '@/features/history/components/ClosedDateNotice';
import { useDayState } from '@/workspace/useDayState';
import { useMember } from '@/workspace/useMember';
import { useSaveEdits } from '@/workspace/useSaveEdits';

import { CreditCustomerSheet } from './CreditCustomerSheet';
import { TransactionRow } from './TransactionRow';

interface AssignCreditSheetProps {
  station: Station;
  sale: CreditSale;
  onClose: () => void;
}

/** Charges a saved credit sale to a customer, or explains why it is locked. */
export function AssignCreditSheet({
  station,
  sale,
  onClose,
}: AssignCreditSheetProps): ReactNode {
  const { t } = useTranslation('customers');
  const member = useMember();
  const { saveEdits, errorMessage } = useSaveEdits();
  const { data: day, isPending } = useDayState(station.id, sale.record.date);
  const closedBalance = day?.balance?.status === 'closed' ? day.balance : null;

  if (isPending) {
    return null;
  }
  if (closedBalance || !canEditEntry(member, sale.record)) {
    return (
      <Sheet title={t('creditSale.title')} onClose={onClose}>
        <TransactionRow transaction={sale} currency={station.currency} />
        {closedBalance ? (
          <ClosedDateNotice balance={closedBalance} canChangeDate={false} />
        ) : (
          <Banner
            tone="secondary"
            icon="lock-outline"
            title={t('unassigned.otherAuthor')}
          />
        )}
      </Sheet>
    );
  }
  return (
    <CreditCustomerSheet
      station={station}
      amount={sale.record.amount}
      value={sale.record}
      error={errorMessage}
      onConfirm={(assignment) =>
        saveEdits(
          buildCreditAssignmentEdits(sale, assignment, station.currency),
        )
      }
      onClose={onClose}
    />
  );
}
