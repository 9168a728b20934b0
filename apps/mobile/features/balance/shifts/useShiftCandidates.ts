import { hasPermission, type Membership } from '@forecount/domain';
import { listStationMembers } from '@forecount/offline-store';

import { useStoreQuery } from '@/workspace/useStoreQuery';

import { useWizard } from '../hooks/useWizard';
import { canOpenShift } from './shiftRules';

/** Lists the other members for whom the user can open a shift. */
export function useShiftCandidates(): Membership[] {
  const { detail, member } = useWizard();
  const stationId = detail.station.id;
  const { data: members = [] } = useStoreQuery({
    queryKey: ['stationMembers', stationId],
    topics: ['membership'],
    read: (context) => listStationMembers(context, stationId),
  });

  if (!hasPermission(member, 'edit_all_entries')) {
    return [];
  }
  return members.filter(
    (other) => other.userId !== member.userId && canOpenShift(detail, other),
  );
}
