import {
  getLocalDateTime,
  isPriceChangeScheduled,
  type Shift,
} from '@forecount/domain';
import type { BalanceWorksheet } from '@forecount/offline-store';

import { useClockText } from '@/workspace/useBusinessDate';

const START_OF_DAY = '00:00';

/** Returns the HH:mm of the day's last price change up to now, or up to the handover of shift. */
export function usePriceTime(
  { detail: { station, businessDate }, priceChanges }: BalanceWorksheet,
  shift: Shift | null,
): string {
  const dayChanges = priceChanges.filter(
    (change) => change.effectiveDate === businessDate,
  );

  return useClockText((instant) => {
    const endTime = getLocalDateTime(
      new Date(shift?.handedOverAt ?? instant),
      station.timezone,
    );
    const lastChange = dayChanges.findLast(
      (change) => !isPriceChangeScheduled(change, endTime),
    );
    return lastChange?.effectiveTime ?? START_OF_DAY;
  });
}
