import {
  getOrganisation,
  getOwnMembership,
  listStations,
  listUserProfiles,
  type QueryContext,
} from '@forecount/offline-store';
import { Button, Screen, Skeleton } from '@forecount/ui';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadError } from '@/components/QueryBoundary';
import { useSessionManager } from '@/session/useSession';

import type { Workspace } from './openWorkspace';
import { useOpenWorkspace } from './useOpenWorkspace';
import {
  type OrganisationRecords,
  OrganisationRecordsContext,
  WorkspaceContext,
} from './WorkspaceContext';

interface WorkspaceProviderProps {
  organisationId: string;
  children: ReactNode;
}

export function WorkspaceProvider(props: WorkspaceProviderProps): ReactNode {
  const [retryCount, setRetryCount] = useState(0);
  return (
    <WorkspaceLoader
      key={`${props.organisationId}/${retryCount}`}
      {...props}
      onRetry={() => setRetryCount(retryCount + 1)}
    />
  );
}

function WorkspaceLoader({
  organisationId,
  onRetry,
  children,
}: WorkspaceProviderProps & { onRetry: () => void }): ReactNode {
  const { workspace, error } = useOpenWorkspace(organisationId);
  if (!workspace) {
    return <LoadingScreen error={error} onRetry={onRetry} />;
  }
  return (
    <WorkspaceContext value={workspace}>
      <RecordsLoader workspace={workspace}>{children}</RecordsLoader>
    </WorkspaceContext>
  );
}

async function getOrganisationRecords(
  context: QueryContext,
): Promise<OrganisationRecords> {
  return {
    organisation: await getOrganisation(context),
    membership: await getOwnMembership(context),
    stations: await listStations(context),
    userProfiles: await listUserProfiles(context),
  };
}

function RecordsLoader({
  workspace,
  children,
}: {
  workspace: Workspace;
  children: ReactNode;
}): ReactNode {
  const { data, error, refetch } = useQuery(
    {
      queryKey: ['organisationRecords'],
      queryFn: () => workspace.store.read(getOrganisationRecords),
      meta: {
        topics: ['organisation', 'membership', 'station', 'userProfile'],
      },
    },
    workspace.queryClient,
  );
  if (!data) {
    return <LoadingScreen error={error} onRetry={refetch} />;
  }
  return (
    <OrganisationRecordsContext value={data}>
      {children}
    </OrganisationRecordsContext>
  );
}

function LoadingScreen({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry: () => unknown;
}): ReactNode {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();

  if (!error) {
    return (
      <Screen>
        <Skeleton />
      </Screen>
    );
  }
  return (
    <Screen>
      <LoadError error={error} onRetry={onRetry} />
      <Button
        variant="link"
        label={t('actions.signOut')}
        onPress={() => sessionManager.signOut()}
      />
    </Screen>
  );
}
