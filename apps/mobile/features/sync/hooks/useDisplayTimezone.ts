import { isTimezone } from '@forecount/domain';
import { useCalendars } from 'expo-localization';

import { useCurrentStation } from '@/workspace/useStations';

/** Returns the current station's time zone, or the device's while there is no station. */
export function useDisplayTimezone(): string {
  const station = useCurrentStation();
  const [{ timeZone: deviceTimezone }] = useCalendars();
  return (
    station?.timezone ??
    (deviceTimezone && isTimezone(deviceTimezone) ? deviceTimezone : 'UTC')
  );
}
