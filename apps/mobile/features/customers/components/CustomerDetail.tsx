import { buildUpdateEdit, type Station } from '@forecount/domain';
import type { CustomerAccount } from '@forecount/offline-store';
import {
  Banner,
  Button,
  Grid,
  IconButton,
  Row,
  Text,
  useWidthClass,
} from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { usePermission } from '@/workspace/useMember';
import { useSaveEdits } from '@/workspace/useSaveEdits';

import { AgeingCard } from './AgeingCard';
import { AmountOwedCard } from './AmountOwedCard';
import type { CustomerAction } from './CustomerActionSheet';
import { TransactionList } from './TransactionList';

interface CustomerDetailProps {
  station: Station;
  account: CustomerAccount;
  onAction: (action: CustomerAction) => void;
}

export function EditCustomerButton({
  onPress,
}: {
  onPress: () => void;
}): ReactNode {
  const { t } = useTranslation('customers');
  const canManage = usePermission('manage_customers');

  return (
    canManage && (
      <IconButton
        variant="secondary"
        icon="pencil-outline"
        label={t('edit')}
        onPress={onPress}
      />
    )
  );
}

/** The figures, actions and transactions of a customer. It fills its parent. */
export function CustomerDetail({
  station,
  account,
  onAction,
}: CustomerDetailProps): ReactNode {
  const { t } = useTranslation(['customers', 'common']);
  const { saveEdits } = useSaveEdits();
  const canManage = usePermission('manage_customers');
  const hasFullHistory = usePermission('read_all_balances');
  const isCompact = useWidthClass() === 'compact';
  const { currency } = station;
  const restoreAction = {
    label: t('common:actions.restore'),
    onPress: () =>
      saveEdits(
        [buildUpdateEdit('customer', account, { archived: false }, currency)],
        {
          showsErrorToast: true,
        },
      ),
  };

  const header = (
    <>
      {account.archived && (
        <Banner
          tone="secondary"
          icon="archive-outline"
          title={t('archive.notice')}
          actions={canManage ? [restoreAction] : []}
        />
      )}
      <Grid minColumnWidth={240}>
        <AmountOwedCard customer={account} currency={currency} />
        {hasFullHistory && account.amountOwed > 0 && (
          <AgeingCard ageing={account.ageing} currency={currency} />
        )}
      </Grid>
      <Row gap="sm" wrap>
        <Button
          icon="cash-plus"
          label={t('payment.record')}
          onPress={() => onAction('payment')}
          style={isCompact && styles.wideButton}
        />
        {hasFullHistory && (
          <Button
            variant="secondary"
            icon="file-document-outline"
            label={t('statement.title')}
            onPress={() => onAction('statement')}
            style={isCompact && styles.wideButton}
          />
        )}
      </Row>
      {!hasFullHistory && (
        <Text variant="small" tone="secondary">
          {t('transactions.partial')}
        </Text>
      )}
    </>
  );

  return (
    <TransactionList
      key={account.id}
      station={station}
      customerId={account.id}
      header={header}
    />
  );
}

const styles = StyleSheet.create({ wideButton: { flexGrow: 1 } });
