import type { BalanceDetail } from '@forecount/domain';
import { ConfirmDialog, showToast } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { openBalanceWizard } from '@/features/balance/balanceRoutes';
import { useFormatters } from '@/formatting/useFormatters';
import { useSaveEdits } from '@/workspace/useSaveEdits';

import { buildDiscardEdits, hasEntries } from '../models/discardEdits';

interface DiscardDraftDialogProps {
  detail: BalanceDetail;
  onClose: () => void;
}

export function DiscardDraftDialog({
  detail,
  onClose,
}: DiscardDraftDialogProps): ReactNode {
  const { t } = useTranslation('history');
  const { formatDateTitle } = useFormatters();
  const { saveEdits, errorMessage, rejectionCode } = useSaveEdits();
  const { station, businessDate } = detail;

  async function discardDraft(): Promise<void> {
    if (await saveEdits(buildDiscardEdits(detail))) {
      onClose();
      showToast(t('discard.done'));
    }
  }

  function openDraft(): void {
    onClose();
    openBalanceWizard(station.id, businessDate);
  }

  if (hasEntries(detail) || rejectionCode === 'invalid_transition') {
    return (
      <ConfirmDialog
        title={t('discard.blockedTitle')}
        message={t('discard.blockedMessage')}
        confirmLabel={t('discard.openDraft')}
        onConfirm={openDraft}
        onCancel={onClose}
      />
    );
  }
  return (
    <ConfirmDialog
      destructive
      title={t('discard.title')}
      message={t('discard.message', { date: formatDateTitle(businessDate) })}
      confirmLabel={t('discard.confirm')}
      error={errorMessage}
      onConfirm={discardDraft}
      onCancel={onClose}
    />
  );
}
