import {
  type AccountMembership,
  type ApiClient,
  createApiClient,
  getSessionEndCode,
  type SessionEndCode,
} from '@forecount/api-client';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createStore } from 'zustand';

import type { Credential } from '@/services/credentials';
import type { DeviceServices } from '@/services/deviceServices';

import { createServerQueryCache } from './serverQueryCache';
import {
  applyAccount,
  applyNewMembership,
  applyOrganisationDeletion,
  applyRemoval,
  applySessionEnd,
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

  constructor(services: DeviceServices) {
    this.services = services;
  }

  async restoreSession(): Promise<void> {
    const json = await AsyncStorage.getItem(SESSION_KEY);
    const stored: StoredSession = {
      ...EMPTY_STORED_SESSION,
      ...JSON.parse(json ?? '{}'),
    };
    // Set first, so that a secure storage error does not lose the pending wipes.
    this.store.setState({ stored });
    // The iOS keychain outlives an uninstall, so a token alone is no session.
    const token =
      stored.account && (await this.services.secureStorage.getItem(TOKEN_KEY));
    this.store.setState({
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
    await this.endSession(null);
  }

  /** Handles a 401 that apiClient received, unless its session has ended already. */
  async expireSession(
    apiClient: ApiClient,
    endCode: SessionEndCode,
  ): Promise<void> {
    if (this.store.getState().apiClient === apiClient) {
      await this.endSession(endCode);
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
      const endCode = getSessionEndCode(error);
      if (endCode) {
        await this.expireSession(apiClient, endCode);
      }
      throw error;
    }
  }

  async refreshAccount(): Promise<void> {
    const accountAtRequest = this.store.getState().stored.account;
    const account = await this.sendRequest((apiClient) =>
      apiClient.getAccount(),
    );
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

  /** If the response is lost, the next request's account_deleted has the same effect. */
  deleteAccount(): Promise<void> {
    return this.sendRequest(async (apiClient) => {
      await apiClient.deleteAccount();
      await this.expireSession(apiClient, 'account_deleted');
    });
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

  private async endSession(endCode: SessionEndCode | null): Promise<void> {
    this.store.setState({ apiClient: null });
    await Promise.all([
      this.updateStored((stored) => applySessionEnd(stored, endCode)),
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
