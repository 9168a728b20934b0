import type { Nozzle, RecordFilter, Tank } from '@forecount/domain';

import type { QueryContext } from './queryContext';
import { sortByName } from './sortByName';

export interface StationEquipment {
  nozzles: Nozzle[];
  tanks: Tank[];
}

/** Returns a station's nozzles and tanks by name, archived ones included. */
export async function getStationEquipment(
  { reader }: QueryContext,
  stationId: string,
): Promise<StationEquipment> {
  const filter: RecordFilter = { type: 'stations', stationIds: [stationId] };
  return {
    nozzles: sortByName(await reader.findRecords('nozzle', filter)),
    tanks: sortByName(await reader.findRecords('tank', filter)),
  };
}
