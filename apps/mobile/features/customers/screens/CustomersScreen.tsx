import type { Station } from '@forecount/domain';
import {
  type Action,
  Avatar,
  Column,
  Row,
  Text,
  useTheme,
  useWidthClass,
} from '@forecount/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HeaderAction } from '@/components/HeaderAction';
import { QueryBoundary } from '@/components/QueryBoundary';
import { ScreenFrame } from '@/components/ScreenFrame';
import { StationGuard } from '@/components/StationGuard';
import { usePermission } from '@/workspace/useMember';

import {
  type CustomerAction,
  CustomerActionSheet,
} from '../components/CustomerActionSheet';
import {
  CustomerDetail,
  EditCustomerButton,
} from '../components/CustomerDetail';
import { CustomerList } from '../components/CustomerList';
import { CustomerSheet } from '../components/CustomerSheet';
import { NoCustomersMessage } from '../components/NoCustomersMessage';
import { openCustomer } from '../customerRoutes';
import { useCustomerAccounts } from '../hooks/useCustomerAccounts';

export function CustomersScreen(): ReactNode {
  const { t } = useTranslation('customers');
  return (
    <StationGuard title={t('title')}>
      {(station) => <StationCustomers station={station} />}
    </StationGuard>
  );
}

function StationCustomers({ station }: { station: Station }): ReactNode {
  const { t } = useTranslation('customers');
  const { sizes } = useTheme();
  const widthClass = useWidthClass();
  const canAdd =
    usePermission('manage_customers') &&
    station.enabledFeatures.includes('credit_customers');
  const [selectedId, setSelectedId] = useState<string>();
  const [action, setAction] = useState<CustomerAction | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const query = useCustomerAccounts(station);

  const accounts = query.data ?? [];
  const account =
    accounts.find(({ id }) => id === selectedId) ??
    accounts.find(({ archived }) => !archived) ??
    accounts[0];
  const hasDetailPane = widthClass === 'expanded';
  const addAction = {
    icon: 'plus',
    label: t('add'),
    onPress: () => setIsAdding(true),
  } satisfies Action;
  const addButton = <HeaderAction variant="primary" {...addAction} />;

  function startAction(nextAction: CustomerAction): void {
    // A sync can change which customer is first, but not the sheet's customer.
    setSelectedId(account?.id);
    setAction(nextAction);
  }

  return (
    <ScreenFrame
      scroll={false}
      eyebrow={station.name}
      title={t('title')}
      actions={canAdd && addButton}
    >
      <QueryBoundary query={query}>
        {() =>
          account ? (
            <Row flex={1} gap="lg" align="stretch">
              <Column flex={2} gap="lg">
                <CustomerList
                  station={station}
                  accounts={accounts}
                  selectedId={hasDetailPane ? account.id : undefined}
                  onSelect={hasDetailPane ? setSelectedId : openCustomer}
                />
              </Column>
              {hasDetailPane && (
                <Column flex={3} gap="lg">
                  <Row gap="md" style={{ minHeight: sizes.input }}>
                    <Avatar name={account.name} />
                    <Column flex={1}>
                      <Text variant="heading" numberOfLines={2} heading>
                        {account.name}
                      </Text>
                    </Column>
                    <EditCustomerButton onPress={() => startAction('edit')} />
                  </Row>
                  <CustomerDetail
                    station={station}
                    account={account}
                    onAction={startAction}
                  />
                </Column>
              )}
            </Row>
          ) : (
            <NoCustomersMessage
              station={station}
              addAction={canAdd ? addAction : undefined}
            />
          )
        }
      </QueryBoundary>
      {isAdding && (
        <CustomerSheet
          station={station}
          onSaved={setSelectedId}
          onClose={() => setIsAdding(false)}
        />
      )}
      {account && action && (
        <CustomerActionSheet
          action={action}
          station={station}
          customer={account}
          onClose={() => setAction(null)}
        />
      )}
    </ScreenFrame>
  );
}
