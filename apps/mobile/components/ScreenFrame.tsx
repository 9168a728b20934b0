import { Screen, type ScreenProps, useWidthClass } from '@forecount/ui';
import { useRoute } from 'expo-router';
import type { ReactNode } from 'react';

import { RemovalNotice } from '@/features/auth/components/RemovalNotice';
import { SyncBanner } from '@/features/sync/components/SyncBanner';
import { isListedUnderMore } from '@/navigation/destinations';
import { goBack } from '@/navigation/goBack';
import { useSyncNow } from '@/workspace/useSyncStatus';

/** The frame of every screen in an organisation: adds the sync banner and pull to sync. */
export function ScreenFrame({
  banner,
  ...screenProps
}: ScreenProps): ReactNode {
  const syncNow = useSyncNow();
  const route = useRoute();
  const isCompact = useWidthClass() === 'compact';

  return (
    <Screen
      onBack={isCompact && isListedUnderMore(route.name) ? goBack : undefined}
      onRefresh={syncNow}
      {...screenProps}
      banner={
        <>
          <RemovalNotice />
          <SyncBanner />
          {banner}
        </>
      }
    />
  );
}
