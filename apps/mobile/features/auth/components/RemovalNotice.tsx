import { Banner } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionManager, useSessionState } from '@/session/useSession';

/** Tells a removed member why an organisation's data is gone. */
export function RemovalNotice(): ReactNode {
  const { t } = useTranslation('auth');
  const sessionManager = useSessionManager();
  const name = useSessionState((state) => state.stored.removedOrganisationName);
  if (name === null) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="account-remove-outline"
      title={t('removal.title', { name })}
      message={t('removal.message')}
      onDismiss={() => void sessionManager.dismissRemovalNotice()}
    />
  );
}
