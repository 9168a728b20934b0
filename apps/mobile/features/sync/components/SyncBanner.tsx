import { Banner } from '@forecount/ui';
import type { ReactNode } from 'react';

import { useSyncSummary } from '../hooks/useSyncSummary';

/** Hidden during a healthy sync, so that a save does not shift the layout. */
export function SyncBanner(): ReactNode {
  const { label, icon, tone } = useSyncSummary();
  if (tone !== 'warning') {
    return null;
  }
  return <Banner testID="sync-banner" title={label} icon={icon} tone={tone} />;
}
