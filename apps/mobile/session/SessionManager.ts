import {
  type AccountMembership,
  type ApiClient,
  ApiError,
  createApiClient,
} from '@forecount/api-client';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';

import type { Credential } from '@/services/credentials';
import type { DeviceServices } from '@/services/deviceServices';

import { createServerQueryCache } from './serverQueryCache';
import {
  applyAccount,
  applyAccountDeletion,
  applyNewMembership,
  applyOrganisationDeletion,
  applyRemoval,
  applySignIn,
  EMPTY_STORED_SESSION,
  type LocalOrganisation,
  type StoredSession,
} from './sessionState';

const TOKEN_KEY = 'sessionToken';
const SESSION_KEY = 'session';

export interface SessionState {
  stored: StoredSession;
  /** Bound to one token, so a late request never runs as the next user. Null when signed out. */
  apiClient: ApiClient | null;
}

export class SessionManager {
  readonly store = createStore<SessionState>(() => ({
    stored: EMPTY_STORED_SESSION,
    apiClient: null,
  }));
  readonly queryCache = createServerQueryCache();
  private readonly services: DeviceServices;
  /** Set when a deleteAccount request got no response. A 401 then confirms the deletion. */
  private unconfirmedDeletionUserId: string | null = null;

  constructor(services: DeviceServices) {
    this.services = services;
  }

  async restoreSession(): Promise<void> {
    const json = await AsyncStorage.getItem(SESSION_KEY);
    const stored: StoredSession = {
      ...EMPTY_STORED_SESSION,
      ...JSON.parse(json ?? '{}'),
    };
    // The iOS keychain outlives an uninstall, so a token alone is no session.
    const token =
      stored.account && (await this.services.secureStorage.getItem(TOKEN_KEY));
    this.store.setState({
      stored,
      apiClient: token ? this.createClient(token) : null,
    });
  }

  async signIn(credential: Credential): Promise<void> {
    const { token, ...account } =
      await this.createClient(null).createSession(credential);
    await this.services.secureStorage.setItem(TOKEN_KEY, token);
    await this.updateStored((stored) => applySignIn(stored, account));
    this.store.setState({ apiClient: this.createClient(token) });
  }

  /** Works offline. The user's databases stay, with their unsent entries. */
  async signOut(): Promise<void> {
    // The token is deleted from the device even if the server cannot revoke it.
    this.store
      .getState()
      .apiClient?.deleteSession()
      .catch(() => {});
    await this.endSession({ isExpired: false });
  }

  /** Handles a 401 that apiClient received, unless its session has ended already. */
  async expireSession(apiClient: ApiClient): Promise<void> {
    if (this.store.getState().apiClient !== apiClient) {
      return;
    }
    if (this.unconfirmedDeletionUserId === null) {
      await this.endSession({ isExpired: true });
    } else {
      await this.recordAccountDeletion(this.unconfirmedDeletionUserId);
    }
  }

  /** Runs an authenticated request, and ends the session on a 401. */
  async sendRequest<Result>(
    request: (apiClient: ApiClient) => Promise<Result>,
  ): Promise<Result> {
    const { apiClient } = this.store.getState();
    if (!apiClient) {
      throw new Error('sendRequest was called without a session');
    }
    try {
      return await request(apiClient);
    } catch (error) {
      if (error instanceof ApiError && error.code === 'unauthorized') {
        await this.expireSession(apiClient);
      }
      throw error;
    }
  }

  async refreshAccount(): Promise<void> {
    const accountAtRequest = this.store.getState().stored.account;
    const account = await this.sendRequest((apiClient) =>
      apiClient.getAccount(),
    );
    this.unconfirmedDeletionUserId = null;
    // A sign-out or membership change during the request is newer than the response.
    await this.updateStored((stored) =>
      stored.account === accountAtRequest
        ? applyAccount(stored, account)
        : stored,
    );
  }

  async renameUser(name: string): Promise<void> {
    const account = await this.sendRequest((apiClient) =>
      apiClient.updateAccount({ name }),
    );
    await this.updateStored((stored) =>
      stored.account?.user.id === account.user.id
        ? applyAccount(stored, account)
        : stored,
    );
  }

  /** Also schedules the wipe of the user's files, because no 403 can trigger it afterwards. */
  async deleteAccount(userId: string): Promise<void> {
    try {
      await this.sendRequest((apiClient) => apiClient.deleteAccount());
    } catch (error) {
      if (!(error instanceof ApiError)) {
        this.unconfirmedDeletionUserId = userId;
      }
      throw error;
    }
    await this.recordAccountDeletion(userId);
  }

  async deleteOrganisation(organisationId: string): Promise<void> {
    await this.sendRequest((apiClient) =>
      apiClient.deleteOrganisation(organisationId),
    );
    await this.queryCache.clear();
    await this.updateStored((stored) =>
      applyOrganisationDeletion(stored, organisationId),
    );
  }

  recordWipe(wiped: LocalOrganisation): Promise<void> {
    return this.updateStored((stored) => ({
      ...stored,
      pendingWipes: stored.pendingWipes.filter((local) => local !== wiped),
    }));
  }

  setPendingInviteCode(pendingInviteCode: string | null): Promise<void> {
    return this.updateStored((stored) => ({ ...stored, pendingInviteCode }));
  }

  /** Records a created or accepted membership and opens its organisation. */
  addMembership(membership: AccountMembership): Promise<void> {
    return this.updateStored((stored) =>
      applyNewMembership(stored, membership),
    );
  }

  selectOrganisation(selectedOrganisationId: string): Promise<void> {
    return this.updateStored((stored) => ({
      ...stored,
      selectedOrganisationId,
    }));
  }

  async recordRemoval(organisationId: string): Promise<void> {
    // Cleared first: the render after the update registers the mounted queries again.
    await this.queryCache.clear();
    await this.updateStored((stored) => applyRemoval(stored, organisationId));
  }

  dismissRemovalNotice(): Promise<void> {
    return this.updateStored((stored) => ({
      ...stored,
      removedOrganisationName: null,
    }));
  }

  private createClient(token: string | null): ApiClient {
    const { apiBaseUrl, fetch } = this.services;
    return createApiClient({
      baseUrl: apiBaseUrl,
      fetch,
      getToken: () => token,
    });
  }

  private async recordAccountDeletion(userId: string): Promise<void> {
    await Promise.all([
      this.endSession({ isExpired: false }),
      this.updateStored((stored) => applyAccountDeletion(stored, userId)),
    ]);
  }

  private async endSession({
    isExpired,
  }: {
    isExpired: boolean;
  }): Promise<void> {
    this.unconfirmedDeletionUserId = null;
    this.store.setState({ apiClient: null });
    await Promise.all([
      this.updateStored((stored) => ({
        ...stored,
        account: null,
        removedOrganisationName: null,
        isExpired,
      })),
      this.services.secureStorage.removeItem(TOKEN_KEY),
      this.queryCache.clear(),
    ]);
  }

  private async updateStored(
    update: (stored: StoredSession) => StoredSession,
  ): Promise<void> {
    const stored = update(this.store.getState().stored);
    this.store.setState({ stored });
    await AsyncStorage.setItem(SESSION_KEY, JSON.stringify(stored));
  }
}
