import { getBalanceDetail, getLocalValue } from '@forecount/offline-store';
import { useState, type ReactNode } from 'react';

import { CashMovementSheet } from '@/features/cash/components/CashMovementSheet';
import { ExpenseFormSheet } from '@/features/expenses/components/ExpenseFormSheet';
import { useStation } from '@/workspace/useStations';
import { useStoreQuery } from '@/workspace/useStoreQuery';

import {
  interruptedFormSchema,
  type InterruptedDepositForm,
} from '../models/interruptedForm';
import { INTERRUPTED_FORM_KEY } from '../models/interruptedFormKey';

/** Reopens the form that was under the camera or the photo library when the app was killed. */
export function InterruptedFormSheet(): ReactNode {
  const [isClosed, setIsClosed] = useState(false);
  const query = useStoreQuery({
    queryKey: [INTERRUPTED_FORM_KEY],
    // Read once: a later value belongs to a form that is still mounted.
    topics: [],
    read: (context) => getLocalValue(context, INTERRUPTED_FORM_KEY),
  });
  // The condition keeps the schemas out of a normal start-up.
  const form = query.data
    ? interruptedFormSchema.safeParse(query.data).data
    : undefined;
  const station = useStation(form?.stationId);

  if (!form || !station || isClosed) {
    return null;
  }
  return form.entity === 'expense' ? (
    <ExpenseFormSheet
      station={station}
      expense={form.expense}
      fixedDate={form.fixedDate}
      shiftId={form.shiftId}
      restoredValues={form.values}
      onClose={() => setIsClosed(true)}
    />
  ) : (
    <DepositSheet form={form} onClose={() => setIsClosed(true)} />
  );
}

interface DepositSheetProps {
  form: InterruptedDepositForm;
  onClose: () => void;
}

function DepositSheet({ form, onClose }: DepositSheetProps): ReactNode {
  const { stationId, date } = form;
  const { data: detail } = useStoreQuery({
    queryKey: ['balanceDetail', stationId, date],
    topics: ['balance', 'station'],
    read: (context) => getBalanceDetail(context, stationId, date),
  });

  return (
    detail && (
      <CashMovementSheet
        detail={detail}
        type="bank_deposit"
        movement={form.movement}
        shiftId={form.shiftId}
        restoredValues={form.values}
        onClose={onClose}
      />
    )
  );
}
