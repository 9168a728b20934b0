import type { AccountMembership } from '@forecount/api-client';
import { OptionPicker } from '@forecount/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession, useSessionManager } from '@/session/useSession';

import { useUnsentCount } from '../hooks/useUnsentCount';

export function OrganisationSwitcherSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const sessionManager = useSessionManager();
  const { membership: currentMembership, memberships } = useSession();
  const getUnsentCount = useUnsentCount();
  const hasUnsentEntries = memberships.some(
    ({ organisationId }) => getUnsentCount(organisationId) > 0,
  );

  function describeMembership({
    organisationId,
    role,
  }: AccountMembership): string {
    const count = getUnsentCount(organisationId);
    const roleName = t(`common:roles.${role}`);
    return count > 0
      ? `${roleName} · ${t('organisation.unsent', { count })}`
      : roleName;
  }

  async function openOrganisation(organisationId: string): Promise<void> {
    await sessionManager.selectOrganisation(organisationId);
    router.navigate('/');
  }

  return (
    <OptionPicker
      title={t('organisation.switch')}
      subtitle={hasUnsentEntries ? t('organisation.unsentHint') : undefined}
      options={memberships.map((membership) => ({
        value: membership.organisationId,
        label: membership.organisationName,
        description: describeMembership(membership),
      }))}
      value={currentMembership?.organisationId ?? null}
      onChange={(organisationId) => void openOrganisation(organisationId)}
      onClose={onClose}
    />
  );
}
