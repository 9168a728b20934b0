export interface DailyAmount {
  stationId: string;
  date: string;
  amount: number;
}

/** Merges the rows that have the same station and date. */
export function sumByDay(rows: readonly DailyAmount[]): DailyAmount[] {
  const totals = new Map<string, DailyAmount>();
  for (const { stationId, date, amount } of rows) {
    const key = `${stationId}/${date}`;
    const previousAmount = totals.get(key)?.amount ?? 0;
    totals.set(key, { stationId, date, amount: previousAmount + amount });
  }
  return [...totals.values()];
}
