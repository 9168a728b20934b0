import type { Member } from '@forecount/api-client';
import type { Station, Team } from '@forecount/domain';
import { ListGroup, ListRow } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinLabels } from '@/formatting/joinLabels';
import { useCurrentStation, useStations } from '@/workspace/useStations';

interface TeamsGroupProps {
  teams: Team[];
  /** Undefined until the server has been read once. */
  members: Member[] | undefined;
  onOpen: (team: Team) => void;
  onAdd: (station: Station) => void;
}

export function TeamsGroup({
  teams,
  members,
  onOpen,
  onAdd,
}: TeamsGroupProps): ReactNode {
  const { t } = useTranslation('teams');
  const stations = useStations({ includeArchived: true });
  const currentStation = useCurrentStation();

  function describeTeam(team: Team): string {
    const stationName = stations.find(({ id }) => id === team.stationId)?.name;
    const teamMembers = members?.filter(({ teamId }) => teamId === team.id);
    const countText =
      teamMembers && t('teams.memberCount', { count: teamMembers.length });
    return joinLabels(stationName, countText);
  }

  return (
    <ListGroup
      title={t('sections.teams')}
      action={
        currentStation
          ? { label: t('teams.add'), onPress: () => onAdd(currentStation) }
          : undefined
      }
    >
      {teams.length === 0 && (
        <ListRow
          icon="account-group-outline"
          title={t('teams.empty')}
          subtitle={t(currentStation ? 'teams.emptyHint' : 'fields.noStations')}
        />
      )}
      {teams.map((team) => (
        <ListRow
          key={team.id}
          icon="account-group-outline"
          title={team.name}
          subtitle={describeTeam(team)}
          chevron
          onPress={() => onOpen(team)}
        />
      ))}
    </ListGroup>
  );
}
