import type { Member } from '@forecount/api-client';
import type { Team } from '@forecount/domain';
import { Banner, DividedRows, ListRow, Sheet } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMemberName } from '../hooks/useMemberName';
import { useStationNames } from '../hooks/useStationNames';
import { LastSyncRow } from './LastSyncRow';
import { RoleRow } from './RoleRow';

interface MemberDetailsSheetProps {
  member: Member;
  teams: Team[];
  onClose: () => void;
}

/** The read-only view of a member whom the user cannot manage. */
export function MemberDetailsSheet({
  member,
  teams,
  onClose,
}: MemberDetailsSheetProps): ReactNode {
  const { t } = useTranslation('teams');
  const getMemberName = useMemberName();
  const getStationNames = useStationNames();
  const team = teams.find(({ id }) => id === member.teamId);

  return (
    <Sheet
      title={getMemberName(member)}
      subtitle={member.email ?? undefined}
      onClose={onClose}
    >
      <DividedRows>
        <RoleRow role={member.role} />
        <ListRow
          icon="gas-station-outline"
          title={t('fields.stations')}
          subtitle={getStationNames(member)}
        />
        {team && (
          <ListRow
            icon="account-group-outline"
            title={t('fields.team')}
            subtitle={team.name}
          />
        )}
        <LastSyncRow member={member} />
      </DividedRows>
      <Banner
        tone="secondary"
        icon="lock-outline"
        title={t('members.readOnly')}
      />
    </Sheet>
  );
}
