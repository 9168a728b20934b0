import { router } from 'expo-router';

import { useStations } from '@/workspace/useStations';

/** Opens the product form directly, unless Products can offer to copy from another station. */
export function useOpenProductSetup(): () => void {
  const isOnlyStation = useStations().length === 1;
  return () =>
    router.navigate({
      pathname: '/products',
      params: isOnlyStation ? { action: 'add' } : {},
    });
}
