import type { Member, OpenInvite } from '@forecount/api-client';
import { canManageMember, type Team } from '@forecount/domain';
import type { ReactNode } from 'react';

import { useMember } from '@/workspace/useMember';

import { isLastOwner } from '../models/members';
import { InviteSheet } from './InviteSheet';
import { MemberDetailsSheet } from './MemberDetailsSheet';
import { MemberSheet } from './MemberSheet';
import { NewInviteSheet } from './NewInviteSheet';
import { TeamSheet } from './TeamSheet';

/** Holds each record as it was when its sheet opened, so that a refetch changes no field. */
export type StaffSheetState =
  | { type: 'member'; member: Member }
  | { type: 'team'; stationId: string; team?: Team }
  | { type: 'invite'; invite: OpenInvite }
  | { type: 'newInvite' };

interface StaffSheetProps {
  state: StaffSheetState;
  members: Member[];
  teams: Team[];
  onChange: (state: StaffSheetState | null) => void;
}

export function StaffSheet({
  state,
  members,
  teams,
  onChange,
}: StaffSheetProps): ReactNode {
  const ownMembership = useMember();
  const closeSheet = (): void => onChange(null);

  if (state.type === 'newInvite') {
    return (
      <NewInviteSheet
        onCreated={(invite) => onChange({ type: 'invite', invite })}
        onClose={closeSheet}
      />
    );
  }
  if (state.type === 'invite') {
    return (
      <InviteSheet
        organisationId={ownMembership.organisationId}
        invite={state.invite}
        onClose={closeSheet}
      />
    );
  }
  if (state.type === 'team') {
    return (
      <TeamSheet
        team={state.team}
        initialStationId={state.stationId}
        teams={teams}
        members={members}
        onClose={closeSheet}
      />
    );
  }
  if (!canManageMember(ownMembership, state.member)) {
    return (
      <MemberDetailsSheet
        member={state.member}
        teams={teams}
        onClose={closeSheet}
      />
    );
  }
  return (
    <MemberSheet
      member={state.member}
      teams={teams}
      isLastOwner={isLastOwner(state.member, members)}
      onClose={closeSheet}
    />
  );
}
