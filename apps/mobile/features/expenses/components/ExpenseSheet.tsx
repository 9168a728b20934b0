import { canEditEntry, type Expense } from '@forecount/domain';
import { Banner } from '@forecount/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClosedDateNotice } from '@/features/history/components/ClosedDateNotice';
import { useMember } from '@/workspace/useMember';

import { useDayState } from '@/workspace/useDayState';
import { ExpenseDetailsSheet } from './ExpenseDetailsSheet';
import { ExpenseFormSheet, type ExpenseSheetProps } from './ExpenseFormSheet';

/** Adds, edits or deletes an expense. A locked expense is read-only, with the reason. */
export function ExpenseSheet({
  expense,
  ...props
}: ExpenseSheetProps): ReactNode {
  return expense ? (
    <SavedExpenseSheet {...props} expense={expense} />
  ) : (
    <ExpenseFormSheet {...props} />
  );
}

function SavedExpenseSheet(
  props: ExpenseSheetProps & { expense: Expense },
): ReactNode {
  const { station, expense, onClose } = props;
  const { t } = useTranslation('expenses');
  const member = useMember();
  const { data: day, isPending } = useDayState(station.id, expense.date);
  const closedBalance = day?.balance?.status === 'closed' ? day.balance : null;
  const isEditable =
    !isPending && !closedBalance && canEditEntry(member, expense);

  // The form keeps its typed values when another device closes the balance.
  const [wasEditable, setWasEditable] = useState(false);
  if (isEditable && !wasEditable) {
    setWasEditable(true);
  }

  if (wasEditable) {
    return <ExpenseFormSheet {...props} />;
  }
  if (isPending) {
    return null;
  }
  return (
    <ExpenseDetailsSheet
      expense={expense}
      currency={station.currency}
      onClose={onClose}
      notice={
        closedBalance ? (
          <ClosedDateNotice balance={closedBalance} canChangeDate={false} />
        ) : (
          <Banner
            tone="secondary"
            icon="lock-outline"
            title={t('otherAuthor.title')}
            message={t('otherAuthor.message')}
          />
        )
      }
    />
  );
}
