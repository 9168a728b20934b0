import { getBusinessDate } from '@forecount/domain';
import {
  listStationOverviews,
  OVERVIEW_TOPICS,
  type StationOverview,
} from '@forecount/offline-store';
import type { UseQueryResult } from '@tanstack/react-query';

import { useClockText } from '@/workspace/useBusinessDate';
import { useStations } from '@/workspace/useStations';
import { useStoreQuery } from '@/workspace/useStoreQuery';
import { useWorkspace } from '@/workspace/WorkspaceContext';

export function useStationOverviews(): UseQueryResult<StationOverview[]> {
  const { store } = useWorkspace();
  const stations = useStations();
  // Changes at each station's midnight.
  const businessDatesKey = useClockText((instant) =>
    stations.map(({ timezone }) => getBusinessDate(instant, timezone)).join(),
  );

  return useStoreQuery({
    queryKey: ['stationOverviews', businessDatesKey],
    topics: OVERVIEW_TOPICS,
    read: (context) => listStationOverviews(context, store.clock.getTime()),
    keepsPreviousData: true,
  });
}
