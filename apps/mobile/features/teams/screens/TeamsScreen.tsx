import {
  Button,
  Grid,
  IconButton,
  ScrollArea,
  SegmentedControl,
  SummaryLayout,
  useGutters,
  useWidthClass,
} from '@forecount/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionGuard } from '@/components/PermissionGuard';
import { QueryBoundary } from '@/components/QueryBoundary';
import { ScreenFrame } from '@/components/ScreenFrame';
import { FirstSyncState } from '@/features/sync/components/FirstSyncState';
import { useOrganisationName } from '@/workspace/useMember';
import { useIsFirstSyncComplete } from '@/workspace/useSyncStatus';
import { OfflineNotice } from '@/features/auth/components/OfflineNotice';

import { InvitesGroup } from '../components/InvitesGroup';
import { MemberList } from '../components/MemberList';
import { StaffSheet, type StaffSheetState } from '../components/StaffSheet';
import { TeamsGroup } from '../components/TeamsGroup';
import { useStaffQueries } from '../hooks/useStaffQueries';

const SIDE_COLUMN_WIDTH = 380;
const MIN_GROUP_WIDTH = 320;
const SECTIONS = ['members', 'teams', 'invites'] as const;
type Section = (typeof SECTIONS)[number];

export function TeamsScreen(): ReactNode {
  const { t } = useTranslation();
  const isFirstSyncComplete = useIsFirstSyncComplete();

  return (
    <PermissionGuard permission="manage_members">
      {isFirstSyncComplete ? (
        <TeamsContent />
      ) : (
        <ScreenFrame title={t('navigation.teams')}>
          <FirstSyncState />
        </ScreenFrame>
      )}
    </PermissionGuard>
  );
}

function TeamsContent(): ReactNode {
  const { t } = useTranslation(['teams', 'common']);
  const organisationName = useOrganisationName();
  const widthClass = useWidthClass();
  const gutters = useGutters();
  const { membersQuery, invitesQuery, teamsQuery, refreshAll } =
    useStaffQueries();
  const [selectedSection, setSelectedSection] = useState<Section>('members');
  const [sheet, setSheet] = useState<StaffSheetState | null>(null);
  const isCompact = widthClass === 'compact';
  // A wider window shows the teams and invites together with the members.
  const section = isCompact ? selectedSection : 'members';
  const InviteButton = isCompact ? IconButton : Button;
  const teams = teamsQuery.data ?? [];
  const paneStyle = { gap: gutters.section, paddingBottom: gutters.page };
  const addInvite = (): void => setSheet({ type: 'newInvite' });

  const teamsGroup = (
    <QueryBoundary query={teamsQuery}>
      {() => (
        <TeamsGroup
          teams={teams}
          members={membersQuery.data}
          onOpen={(team) =>
            setSheet({ type: 'team', stationId: team.stationId, team })
          }
          onAdd={(station) => setSheet({ type: 'team', stationId: station.id })}
        />
      )}
    </QueryBoundary>
  );
  const invitesGroup = (
    <InvitesGroup
      query={invitesQuery}
      onOpen={(invite) => setSheet({ type: 'invite', invite })}
      onAdd={addInvite}
    />
  );

  return (
    <ScreenFrame
      scroll={false}
      eyebrow={isCompact ? undefined : organisationName}
      title={t('common:navigation.teams')}
      actions={
        <InviteButton
          variant="primary"
          icon="account-plus-outline"
          label={t('invites.add')}
          onPress={addInvite}
        />
      }
      banner={<OfflineNotice title={t('offline')} />}
    >
      {isCompact && (
        <SegmentedControl
          label={t('sections.label')}
          hideLabel
          options={SECTIONS.map((value) => ({
            value,
            label: t(`sections.${value}`),
          }))}
          value={section}
          onChange={setSelectedSection}
        />
      )}
      <SummaryLayout
        fill
        summaryWidth={SIDE_COLUMN_WIDTH}
        summary={
          widthClass === 'expanded' && (
            <ScrollArea contentStyle={paneStyle} onRefresh={refreshAll}>
              {teamsGroup}
              {invitesGroup}
            </ScrollArea>
          )
        }
      >
        {section === 'members' ? (
          <MemberList
            query={membersQuery}
            teams={teams}
            footer={
              widthClass === 'medium' ? (
                <Grid minColumnWidth={MIN_GROUP_WIDTH}>
                  {teamsGroup}
                  {invitesGroup}
                </Grid>
              ) : undefined
            }
            onOpen={(member) => setSheet({ type: 'member', member })}
            onRefresh={refreshAll}
          />
        ) : (
          <ScrollArea contentStyle={paneStyle} onRefresh={refreshAll}>
            {section === 'teams' ? teamsGroup : invitesGroup}
          </ScrollArea>
        )}
      </SummaryLayout>
      {sheet && (
        <StaffSheet
          state={sheet}
          members={membersQuery.data ?? []}
          teams={teams}
          onChange={setSheet}
        />
      )}
    </ScreenFrame>
  );
}
