import { buildDayEdits } from '../models/dayEdits';
import { createId } from '@forecount/domain';

import { useSaveEdits } from '@/workspace/useSaveEdits';

import { useWizard } from '../hooks/useWizard';

/** Returns a function that opens a shift for userId and shows its sales. */
export function useOpenShift(): (userId: string) => Promise<void> {
  const wizard = useWizard();
  const { detail, selectShift, openStep } = wizard;
  const { saveEdits } = useSaveEdits();

  return async (userId) => {
    const recordId = createId();
    const payload = {
      balanceId: detail.balanceId,
      userId,
      cashCounted: null,
      currency: detail.station.currency,
    };
    const isSaved = await saveEdits(
      [
        ...buildDayEdits(wizard),
        { entity: 'shift', op: 'upsert', recordId, payload },
      ],
      { showsErrorToast: true },
    );
    if (isSaved) {
      selectShift(recordId);
      openStep('sales');
    }
  };
}
