import {
  type Balance,
  type BalanceDetail,
  buildApprovalEdit,
} from '@forecount/domain';
import {
  Button,
  IconButton,
  Row,
  showToast,
  useWidthClass,
} from '@forecount/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { openBalanceWizard } from '@/features/balance/balanceRoutes';
import { useShareDailySheet } from '@/features/reports/hooks/useShareDailySheet';
import { usePermission } from '@/workspace/useMember';
import { useSaveEdits } from '@/workspace/useSaveEdits';

import { DiscardDraftDialog } from './DiscardDraftDialog';

interface BalanceActionsProps {
  detail: BalanceDetail;
  balance: Balance;
  onReopen: (balance: Balance) => void;
}

export function BalanceActions({
  detail,
  balance,
  onReopen,
}: BalanceActionsProps): ReactNode {
  const { t } = useTranslation(['history', 'common']);
  const isCompact = useWidthClass() === 'compact';
  const canManage = usePermission('manage_balances');
  const canApprove = usePermission('approve_balances');
  const shareDailySheet = useShareDailySheet();
  const { saveEdits } = useSaveEdits();
  const [isDiscarding, setIsDiscarding] = useState(false);
  const isClosed = balance.status === 'closed';
  const ShareButton = isCompact ? IconButton : Button;
  const buttonStyle = isCompact && styles.compactButton;

  async function approveBalance(): Promise<void> {
    const edit = buildApprovalEdit(balance, detail.totals);
    if (await saveEdits([edit], { showsErrorToast: true })) {
      showToast(t('approval.done', { count: 1 }));
    }
  }

  return (
    <Row gap="sm" align="flex-start">
      <ShareButton
        variant="secondary"
        icon="tray-arrow-up"
        label={t('common:actions.share')}
        onPress={() => shareDailySheet(detail)}
      />
      <Row flex={1} gap="sm" justify="flex-end" wrap>
        {canManage && balance.status === 'draft' && (
          <Button
            variant="secondary"
            label={t('actions.discard')}
            style={buttonStyle}
            onPress={() => setIsDiscarding(true)}
          />
        )}
        {canManage && isClosed && (
          <Button
            variant="secondary"
            label={t('actions.reopen')}
            style={buttonStyle}
            onPress={() => onReopen(balance)}
          />
        )}
        {canApprove && isClosed && balance.approvedAt === null && (
          <Button
            label={t('actions.approve')}
            style={buttonStyle}
            onPress={approveBalance}
          />
        )}
        {!isClosed && (
          <Button
            label={t('common:actions.continue')}
            style={buttonStyle}
            onPress={() =>
              openBalanceWizard(balance.stationId, balance.businessDate)
            }
          />
        )}
      </Row>
      {isDiscarding && (
        <DiscardDraftDialog
          detail={detail}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ compactButton: { flexGrow: 1 } });
