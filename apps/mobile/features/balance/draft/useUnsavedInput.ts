import { listLocalKeys } from '@forecount/offline-store';

import { useStoreQuery } from '@/workspace/useStoreQuery';

import { useWizard } from '../hooks/useWizard';
import { getDraftKey, getDraftKeyPrefix } from './draftEntries';

export interface UnsavedInput {
  stepName: 'sales' | 'stock';
  shiftId: string | null;
}

/** Lists where this device holds sales or counts that were typed and not saved. */
export function useUnsavedInput(): UnsavedInput[] {
  const { balanceId, shifts } = useWizard().detail;
  const { data: draftKeys = [] } = useStoreQuery({
    queryKey: ['draftKeys', balanceId],
    topics: ['localValue'],
    read: (context) => listLocalKeys(context, getDraftKeyPrefix(balanceId)),
  });
  const candidates: UnsavedInput[] = [
    { stepName: 'sales', shiftId: null },
    ...shifts.map(({ id }) => ({ stepName: 'sales' as const, shiftId: id })),
    { stepName: 'stock', shiftId: null },
  ];
  return candidates.filter(({ stepName, shiftId }) =>
    draftKeys.includes(getDraftKey(balanceId, stepName, shiftId)),
  );
}
