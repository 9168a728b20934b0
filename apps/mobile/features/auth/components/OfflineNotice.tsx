import { Banner } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/session/useIsOnline';

/** Precedes an action that only the server can perform. Renders nothing while online. */
export function OfflineNotice({ title }: { title?: string }): ReactNode {
  const { t } = useTranslation('auth');
  if (useIsOnline()) {
    return null;
  }
  return (
    <Banner tone="secondary" icon="wifi-off" title={title ?? t('offline')} />
  );
}
