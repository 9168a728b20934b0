import { Chip } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAwaitingApproval } from '../hooks/useAwaitingApproval';

interface ApprovalChipProps {
  stationId: string;
  onPress: () => void;
}

/** Shown when several balances can be approved at once. */
export function ApprovalChip({
  stationId,
  onPress,
}: ApprovalChipProps): ReactNode {
  const { t } = useTranslation('history');
  const { data: page } = useAwaitingApproval(stationId);
  if (!page || page.rows.length < 2) {
    return null;
  }
  return (
    <Chip
      icon="check-all"
      label={t(page.hasMore ? 'approval.chipOverLimit' : 'approval.chip', {
        balanceCount: page.rows.length,
      })}
      onPress={onPress}
    />
  );
}
