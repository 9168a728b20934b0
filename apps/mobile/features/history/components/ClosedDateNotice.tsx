import type { Balance } from '@forecount/domain';
import { Banner } from '@forecount/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/formatting/useFormatters';
import { usePermission } from '@/workspace/useMember';

import { ReopenSheet } from './ReopenSheet';

interface ClosedDateNoticeProps {
  balance: Balance;
  /** False for a saved entry, which cannot move out of its closed balance. */
  canChangeDate?: boolean;
}

/** Explains why an entry is locked, and offers the ways to unlock it. */
export function ClosedDateNotice({
  balance,
  canChangeDate = true,
}: ClosedDateNoticeProps): ReactNode {
  const { t } = useTranslation('history');
  const { formatDate } = useFormatters();
  const canReopen = usePermission('manage_balances');
  const [isReopening, setIsReopening] = useState(false);
  const audience = canReopen ? 'manager' : 'clerk';
  const entryState = canChangeDate ? 'newEntry' : 'savedEntry';
  const reopenAction = {
    label: t('actions.reopen'),
    onPress: () => setIsReopening(true),
  };

  return (
    <>
      <Banner
        tone="warning"
        icon="lock-outline"
        title={t('closedDate.title', {
          date: formatDate(balance.businessDate, 'long'),
        })}
        message={t(`closedDate.${entryState}.${audience}`)}
        actions={canReopen ? [reopenAction] : []}
      />
      {isReopening && (
        <ReopenSheet balance={balance} onClose={() => setIsReopening(false)} />
      )}
    </>
  );
}
