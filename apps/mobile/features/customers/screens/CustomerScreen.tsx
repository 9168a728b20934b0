import type { Customer, Station } from '@forecount/domain';
import { getRecord } from '@forecount/offline-store';
import { StateMessage } from '@forecount/ui';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/QueryBoundary';
import { ScreenFrame } from '@/components/ScreenFrame';
import { StationGuard } from '@/components/StationGuard';
import { goBack } from '@/navigation/goBack';
import { useStoreQuery } from '@/workspace/useStoreQuery';

import {
  type CustomerAction,
  CustomerActionSheet,
} from '../components/CustomerActionSheet';
import {
  CustomerDetail,
  EditCustomerButton,
} from '../components/CustomerDetail';
import { useCustomerAccounts } from '../hooks/useCustomerAccounts';

const MAX_CONTENT_WIDTH = 840;

export function CustomerScreen(): ReactNode {
  const { t } = useTranslation('customers');
  const { customerId } = useLocalSearchParams<{ customerId: string }>();
  const query = useStoreQuery({
    queryKey: ['customer', customerId],
    topics: ['customer'],
    read: (context) => getRecord(context, 'customer', customerId),
  });
  const customer = query.data;

  return (
    <StationGuard title={t('customer')} stationId={customer?.stationId}>
      {(station) =>
        customer ? (
          <StationCustomer station={station} customer={customer} />
        ) : (
          <ScreenFrame
            title={t('customer')}
            maxWidth={MAX_CONTENT_WIDTH}
            onBack={goBack}
          >
            <QueryBoundary query={query}>
              {() => (
                <StateMessage
                  icon="account-question-outline"
                  title={t('notFound.title')}
                  message={t('notFound.message')}
                />
              )}
            </QueryBoundary>
          </ScreenFrame>
        )
      }
    </StationGuard>
  );
}

interface StationCustomerProps {
  station: Station;
  customer: Customer;
}

function StationCustomer({
  station,
  customer,
}: StationCustomerProps): ReactNode {
  const query = useCustomerAccounts(station);
  const account = query.data?.find(({ id }) => id === customer.id);
  const [action, setAction] = useState<CustomerAction | null>(null);

  return (
    <ScreenFrame
      scroll={false}
      maxWidth={MAX_CONTENT_WIDTH}
      eyebrow={station.name}
      title={customer.name}
      actions={<EditCustomerButton onPress={() => setAction('edit')} />}
      onBack={goBack}
    >
      <QueryBoundary query={query}>
        {() =>
          account && (
            <CustomerDetail
              station={station}
              account={account}
              onAction={setAction}
            />
          )
        }
      </QueryBoundary>
      {action && (
        <CustomerActionSheet
          action={action}
          station={station}
          customer={customer}
          onClose={() => setAction(null)}
        />
      )}
    </ScreenFrame>
  );
}
