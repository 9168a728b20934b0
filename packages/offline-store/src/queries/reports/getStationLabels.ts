import type { RecordFilter } from '@forecount/domain';

import type { QueryContext } from '../queryContext';

/** Both functions return an empty string for null or an unknown id. */
export interface StationLabels {
  /** The name of a product, nozzle, tank or customer. */
  getName: (recordId: string | null) => string;
  getUnit: (productId: string | null) => string;
}

export async function getStationLabels(
  { reader }: QueryContext,
  stationId: string,
): Promise<StationLabels> {
  const filter: RecordFilter = { type: 'stations', stationIds: [stationId] };
  const products = await reader.findRecords('product', filter);
  const records = [
    ...products,
    ...(await reader.findRecords('nozzle', filter)),
    ...(await reader.findRecords('tank', filter)),
    ...(await reader.findRecords('customer', filter)),
  ];
  const namesById = new Map<string | null, string>(
    records.map(({ id, name }) => [id, name]),
  );
  const unitsById = new Map<string | null, string>(
    products.map(({ id, unit }) => [id, unit]),
  );
  return {
    getName: (recordId) => namesById.get(recordId) ?? '',
    getUnit: (productId) => unitsById.get(productId) ?? '',
  };
}
