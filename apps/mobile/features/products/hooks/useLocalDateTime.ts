import {
  getLocalTime,
  type LocalDateTime,
  type Station,
} from '@forecount/domain';

import { useBusinessDate, useClockText } from '@/workspace/useBusinessDate';

export function useLocalDateTime(station: Station): LocalDateTime {
  const date = useBusinessDate(station);
  const time = useClockText((instant) =>
    getLocalTime(instant, station.timezone),
  );
  return { date, time };
}
