import { useDisplayTimezone } from '@/features/sync/hooks/useDisplayTimezone';
import { useFormatters } from '@/formatting/useFormatters';

export function useInstantFormatter(): (instant: string) => string {
  const { formatDateTime } = useFormatters();
  const timezone = useDisplayTimezone();
  return (instant) => formatDateTime(instant, timezone);
}
