import type { Member } from '@forecount/api-client';
import type { Role, Team } from '@forecount/domain';
import {
  Avatar,
  Badge,
  type BadgeProps,
  ListRow,
  Text,
  useWidthClass,
} from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { joinLabels } from '@/formatting/joinLabels';
import { useMember } from '@/workspace/useMember';

import { useInstantFormatter } from '../hooks/useInstantFormatter';
import { useMemberName } from '../hooks/useMemberName';
import { useStationNames } from '../hooks/useStationNames';

const MAX_STATION_NAME_COUNT = 2;
const ROLE_TONES: Record<Role, BadgeProps['tone']> = {
  owner: 'accent',
  manager: 'positive',
  clerk: 'secondary',
};

interface MemberRowProps {
  member: Member;
  team: Team | undefined;
  onPress: () => void;
}

export function MemberRow({
  member,
  team,
  onPress,
}: MemberRowProps): ReactNode {
  const { t } = useTranslation(['teams', 'common']);
  const isSelf = useMember().id === member.id;
  const isCompact = useWidthClass() === 'compact';
  const getMemberName = useMemberName();
  const getStationNames = useStationNames(MAX_STATION_NAME_COUNT);
  const formatInstant = useInstantFormatter();
  const name = getMemberName(member);
  const title = isSelf ? t('members.self', { name }) : name;
  const roleName = t(`common:roles.${member.role}`);
  const assignmentText = joinLabels(getStationNames(member), team?.name);
  const syncText = member.lastSyncAt
    ? t('members.syncedAt', { time: formatInstant(member.lastSyncAt) })
    : t('members.neverSynced');

  return (
    <ListRow
      aria-label={[title, roleName, assignmentText, syncText].join(', ')}
      leading={<Avatar name={member.name ?? ''} />}
      title={title}
      subtitle={
        <>
          <Text variant="small" tone="secondary">
            {assignmentText}
          </Text>
          <Text
            variant="caption"
            tone={member.lastSyncAt ? 'secondary' : 'warning'}
            tabular
          >
            {syncText}
          </Text>
        </>
      }
      trailing={<Badge label={roleName} tone={ROLE_TONES[member.role]} />}
      chevron={!isCompact}
      onPress={onPress}
    />
  );
}
