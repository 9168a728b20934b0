import { router } from 'expo-router';

export function openReports(stationId: string): void {
  router.navigate({ pathname: '/reports', params: { stationId } });
}
