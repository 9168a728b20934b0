import { createSeededId, getSeededInteger } from '../seededValues';
import type { DemoProduct } from '../types';

/** Contents of a horizontal tank, per 10,000 of its capacity, at equal steps of height. */
const FILL_RATIOS = [
  0, 187, 520, 941, 1424, 1955, 2523, 3119, 3735, 4364, 5000, 5636, 6265, 6881,
  7477, 8045, 8576, 9059, 9480, 9813, 10_000,
];

interface FuelOptions {
  stationName: string;
  name: string;
  sortIndex: number;
  pumpNumbers: number[];
  tankCapacity: number;
  tankHeightCm: number;
}

/** Returns the identity, nozzles and tank of a metered fuel. */
export function defineMeteredFuel({
  stationName,
  name,
  sortIndex,
  pumpNumbers,
  tankCapacity,
  tankHeightCm,
}: FuelOptions): Omit<DemoProduct, 'unitPrice' | 'dailyQuantity'> {
  const id = createSeededId(`${stationName}/${name}`, sortIndex);
  return {
    id,
    name,
    category: 'fuel',
    unit: 'L',
    nozzles: pumpNumbers.map((pumpNumber) => ({
      id: createSeededId(`${id}/nozzle`, pumpNumber),
      name: `Pump ${pumpNumber}`,
      initialReading: getSeededInteger(`${id}/${pumpNumber}`, 100_000, 600_000),
    })),
    tank: {
      id: createSeededId(`${id}/tank`, sortIndex),
      name: `Tank ${sortIndex + 1}`,
      capacity: String(tankCapacity),
      calibrationTable: FILL_RATIOS.map((ratio, index) => ({
        height: String((tankHeightCm * index) / (FILL_RATIOS.length - 1)),
        volume: String(Math.round((tankCapacity * ratio) / 10_000)),
      })),
    },
  };
}
