import { groupItems, type Station } from '@forecount/domain';
import type { CustomerAccount } from '@forecount/offline-store';
import {
  List,
  matchesSearch,
  SearchInput,
  SectionHeader,
  StateMessage,
} from '@forecount/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSyncNow } from '@/workspace/useSyncStatus';

import { CreditOverview } from './CreditOverview';
import { CustomerRow } from './CustomerRow';

const SECTIONS = ['active', 'archived'] as const;

type ListItem = CustomerAccount | (typeof SECTIONS)[number];

function groupBySection(accounts: readonly CustomerAccount[]): ListItem[] {
  const groups = groupItems(accounts, ({ archived }) =>
    archived ? 'archived' : 'active',
  );
  return SECTIONS.flatMap((section) => {
    const rows = groups.get(section);
    return rows ? [section, ...rows] : [];
  });
}

interface CustomerListProps {
  station: Station;
  accounts: readonly CustomerAccount[];
  /** The customer in the detail pane; undefined when there is no pane. */
  selectedId: string | undefined;
  onSelect: (customerId: string) => void;
}

export function CustomerList({
  station,
  accounts,
  selectedId,
  onSelect,
}: CustomerListProps): ReactNode {
  const { t } = useTranslation('customers');
  const syncNow = useSyncNow();
  const [searchText, setSearchText] = useState('');
  const matches = accounts.filter(({ name, note }) =>
    matchesSearch(`${name} ${note}`, searchText),
  );

  return (
    <>
      <SearchInput
        label={t('search')}
        value={searchText}
        onChange={setSearchText}
      />
      <List<ListItem>
        data={groupBySection(matches)}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
        isSectionHeader={(item) => typeof item === 'string'}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <SectionHeader title={t(`sections.${item}`)} />
          ) : (
            <CustomerRow
              account={item}
              currency={station.currency}
              selected={
                selectedId === undefined ? undefined : item.id === selectedId
              }
              onPress={() => onSelect(item.id)}
            />
          )
        }
        ListHeaderComponent={
          searchText === '' ? (
            <CreditOverview station={station} customers={accounts} />
          ) : null
        }
        ListEmptyComponent={
          <StateMessage icon="magnify" title={t('noMatch')} />
        }
        onRefresh={syncNow}
      />
    </>
  );
}
