import { useTranslation } from 'react-i18next';

import { useStations } from '@/workspace/useStations';

import type { Assignment } from '../models/members';

/** Returns a function that names an assignment's stations, and counts those past maxNameCount or unreadable. */
export function useStationNames(
  maxNameCount = Infinity,
): (assignment: Assignment) => string {
  const { t } = useTranslation('teams');
  const stations = useStations({ includeArchived: true });

  return ({ role, stationIds }) => {
    if (role === 'owner') {
      return t('allStations');
    }
    const names = stations
      .filter(({ id }) => stationIds.includes(id))
      .slice(0, maxNameCount)
      .map(({ name }) => name);
    const otherCount = stationIds.length - names.length;
    if (otherCount > 0) {
      names.push(t('otherStations', { count: otherCount }));
    }
    return names.join(', ');
  };
}
