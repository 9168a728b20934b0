import type {
  Account,
  AccountMembership,
  ApiClient,
} from '@forecount/api-client';
import { createContext } from 'react';
import { useStore } from 'zustand';

import { useRequiredContext } from '@/hooks/useRequiredContext';

import type { SessionManager, SessionState } from './SessionManager';

export interface ActiveSession extends Account {
  apiClient: ApiClient;
  /** In the current organisation; null when the user has none. */
  membership: AccountMembership | null;
}

export const SessionManagerContext = createContext<SessionManager | null>(null);
export const SessionContext = createContext<ActiveSession | null>(null);

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionManagerContext, 'SessionManagerContext');
}

export function useSessionState<Value>(
  selectValue: (state: SessionState) => Value,
): Value {
  return useStore(useSessionManager().store, selectValue);
}

/** Available on every route below app/(signed-in). */
export function useSession(): ActiveSession {
  return useRequiredContext(SessionContext, 'SessionContext');
}
