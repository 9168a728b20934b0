import type { ReactNode } from 'react';

import { listFormerOrganisations } from '@/session/sessionState';
import { useSessionState } from '@/session/useSession';

import { useOpenWorkspace } from './useOpenWorkspace';

function BackgroundWorkspace({
  organisationId,
}: {
  organisationId: string;
}): ReactNode {
  useOpenWorkspace(organisationId);
  return null;
}

/**
 * Syncs each organisation that the user no longer belongs to, without showing
 * it. That sends the unsent entries, and the server's 403 then wipes the data.
 */
export function FormerWorkspaces(): ReactNode {
  const stored = useSessionState((state) => state.stored);
  return listFormerOrganisations(stored).map(({ organisationId }) => (
    <BackgroundWorkspace key={organisationId} organisationId={organisationId} />
  ));
}
