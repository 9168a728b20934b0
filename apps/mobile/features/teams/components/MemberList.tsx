import type { Member } from '@forecount/api-client';
import { ROLES, type Team } from '@forecount/domain';
import { List, matchesSearch, SearchInput, StateMessage } from '@forecount/ui';
import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '@/components/QueryBoundary';

import { useStationNames } from '../hooks/useStationNames';
import { MemberRow } from './MemberRow';

interface MemberListProps {
  query: UseQueryResult<Member[]>;
  teams: Team[];
  footer: ReactElement | undefined;
  onOpen: (member: Member) => void;
  onRefresh: () => Promise<unknown>;
}

export function MemberList({
  query,
  teams,
  footer,
  onOpen,
  onRefresh,
}: MemberListProps): ReactNode {
  const { t } = useTranslation(['teams', 'common']);
  const getStationNames = useStationNames();
  const [searchText, setSearchText] = useState('');

  function findTeam({ teamId }: Member): Team | undefined {
    return teams.find(({ id }) => id === teamId);
  }

  function isMatch(member: Member): boolean {
    const texts = [
      member.name,
      member.email,
      t(`common:roles.${member.role}`),
      getStationNames(member),
      findTeam(member)?.name,
    ];
    return matchesSearch(texts.join(' '), searchText);
  }

  const matches = query.data?.filter(isMatch) ?? [];

  return (
    <>
      <SearchInput
        label={t('members.search')}
        value={searchText}
        onChange={setSearchText}
      />
      <List
        data={ROLES.flatMap((role) =>
          matches.filter((member) => member.role === role),
        )}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <MemberRow
            member={item}
            team={findTeam(item)}
            onPress={() => onOpen(item)}
          />
        )}
        onRefresh={onRefresh}
        ListEmptyComponent={
          <QueryBoundary query={query}>
            {() => (
              <StateMessage
                icon="magnify"
                title={t('common:ui.noMatch')}
                message={t('members.noMatch')}
              />
            )}
          </QueryBoundary>
        }
        ListFooterComponent={footer}
      />
    </>
  );
}
