import {
  getStationEquipment,
  type StationEquipment,
} from '@forecount/offline-store';
import type { UseQueryResult } from '@tanstack/react-query';

import { useStoreQuery } from '@/workspace/useStoreQuery';

export function useStationEquipment(
  stationId: string,
): UseQueryResult<StationEquipment> {
  return useStoreQuery({
    queryKey: ['stationEquipment', stationId],
    topics: ['nozzle', 'tank'],
    read: (context) => getStationEquipment(context, stationId),
  });
}
