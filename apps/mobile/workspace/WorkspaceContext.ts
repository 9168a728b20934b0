import type {
  Membership,
  Organisation,
  Station,
  UserProfile,
} from '@forecount/domain';
import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';

import type { Workspace } from './openWorkspace';

/** The few records that almost every screen needs, loaded before any renders. */
export interface OrganisationRecords {
  /** Null until the first sync. */
  organisation: Organisation | null;
  /** Null until the first sync. */
  membership: Membership | null;
  stations: Station[];
  userProfiles: UserProfile[];
}

export const WorkspaceContext = createContext<Workspace | null>(null);
export const OrganisationRecordsContext =
  createContext<OrganisationRecords | null>(null);

export function useWorkspace(): Workspace {
  return useRequiredContext(WorkspaceContext, 'WorkspaceContext');
}

export function useOrganisationRecords(): OrganisationRecords {
  return useRequiredContext(
    OrganisationRecordsContext,
    'OrganisationRecordsContext',
  );
}
