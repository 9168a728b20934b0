import { Banner, ConfirmDialog, type Action } from '@forecount/ui';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReopenSheet } from '@/features/history/components/ReopenSheet';
import { usePermission } from '@/workspace/useMember';
import { useUserName } from '@/workspace/useUserName';

import { useDraft } from '../draft/useDraft';
import { useWizard } from '../hooks/useWizard';
import type { WizardLock } from '../models/wizardLock';

/** Explains why the input on screen can no longer be saved. */
export function LockedInputBanner({
  lock,
}: {
  lock: WizardLock | 'shiftEnded';
}): ReactNode {
  const { t } = useTranslation(['balance', 'common']);
  const { balance } = useWizard().detail;
  const { discardInput } = useDraft();
  const getUserName = useUserName();
  const canReopen = usePermission('manage_balances') && lock === 'closed';
  const [dialog, setDialog] = useState<'reopen' | 'discard' | null>(null);
  const reopenAction: Action = {
    label: t('closed.reopen'),
    onPress: () => setDialog('reopen'),
  };
  const discardAction: Action = {
    label: t('common:actions.discard'),
    onPress: () => setDialog('discard'),
  };

  return (
    <>
      <Banner
        tone="warning"
        icon="lock-outline"
        title={
          lock === 'closed'
            ? t('locked.closedBy', {
                name: getUserName(balance?.closedBy ?? null),
              })
            : t(`locked.${lock}.title`)
        }
        message={t(canReopen ? 'locked.inputKeptReopen' : 'locked.inputKept')}
        actions={canReopen ? [discardAction, reopenAction] : [discardAction]}
      />
      {dialog === 'reopen' && balance && (
        <ReopenSheet balance={balance} onClose={() => setDialog(null)} />
      )}
      {dialog === 'discard' && (
        <ConfirmDialog
          destructive
          title={t('common:ui.discardTitle')}
          message={t('common:ui.discardMessage')}
          confirmLabel={t('common:actions.discard')}
          onConfirm={discardInput}
          onCancel={() => setDialog(null)}
        />
      )}
    </>
  );
}
