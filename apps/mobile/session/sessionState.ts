import type {
  Account,
  AccountMembership,
  SessionEndCode,
} from '@forecount/api-client';

/** An organisation whose data this device holds for a user. */
export interface LocalOrganisation {
  identityKey: string;
  organisationId: string;
  name: string;
}

/** Persisted, so that a cold start needs no connection. It holds no token. */
export interface StoredSession {
  account: Account | null;
  selectedOrganisationId: string | null;
  /** Outlives sign-out, so a removal is still carried out at the next sign-in. */
  localOrganisations: LocalOrganisation[];
  /** Deleted by the user, alone or with the account. Their files are still on this device. */
  pendingWipes: LocalOrganisation[];
  /** Opens Accept invite as soon as a user is signed in. */
  pendingInviteCode: string | null;
  /** Set from a membership removal until the user dismisses its notice. */
  removedOrganisationName: string | null;
  /** Set from a 401 or an account deletion until the next sign-in. */
  endCode: SessionEndCode | null;
}

export const EMPTY_STORED_SESSION: StoredSession = {
  account: null,
  selectedOrganisationId: null,
  localOrganisations: [],
  pendingWipes: [],
  pendingInviteCode: null,
  removedOrganisationName: null,
  endCode: null,
};

export function getCurrentMembership({
  account,
  selectedOrganisationId,
}: Pick<
  StoredSession,
  'account' | 'selectedOrganisationId'
>): AccountMembership | null {
  const memberships = account?.memberships ?? [];
  return (
    memberships.find(
      ({ organisationId }) => organisationId === selectedOrganisationId,
    ) ??
    memberships[0] ??
    null
  );
}

function isMemberOf(account: Account, local: LocalOrganisation): boolean {
  return (
    local.identityKey === account.user.identityKey &&
    account.memberships.some(
      ({ organisationId }) => organisationId === local.organisationId,
    )
  );
}

/** Lists the user's local organisations that the server no longer reports. */
export function listFormerOrganisations({
  account,
  localOrganisations,
}: StoredSession): LocalOrganisation[] {
  return localOrganisations.filter(
    (local) =>
      local.identityKey === account?.user.identityKey &&
      !isMemberOf(account, local),
  );
}

export function applyAccount(
  session: StoredSession,
  account: Account,
): StoredSession {
  return {
    ...session,
    account,
    selectedOrganisationId:
      getCurrentMembership({ ...session, account })?.organisationId ?? null,
    localOrganisations: [
      ...session.localOrganisations.filter(
        (local) => !isMemberOf(account, local),
      ),
      ...account.memberships.map(({ organisationId, organisationName }) => ({
        identityKey: account.user.identityKey,
        organisationId,
        name: organisationName,
      })),
    ],
    endCode: null,
  };
}

/** The code of an opened link takes precedence over an invite to the user's email. */
export function applySignIn(
  session: StoredSession,
  account: Account,
): StoredSession {
  return {
    ...applyAccount(session, account),
    pendingInviteCode:
      session.pendingInviteCode ?? account.pendingInvites[0]?.code ?? null,
  };
}

export function applyRemoval(
  session: StoredSession,
  organisationId: string,
): StoredSession {
  const { account, localOrganisations } = session;
  const removed = localOrganisations.find(
    (local) =>
      local.identityKey === account?.user.identityKey &&
      local.organisationId === organisationId,
  );
  if (!account || !removed) {
    return session;
  }
  return {
    ...session,
    account: {
      ...account,
      memberships: account.memberships.filter(
        (membership) => membership.organisationId !== organisationId,
      ),
    },
    localOrganisations: localOrganisations.filter((local) => local !== removed),
    removedOrganisationName: removed.name,
  };
}

function scheduleWipes(
  session: StoredSession,
  isDeleted: (local: LocalOrganisation) => boolean,
): Pick<StoredSession, 'localOrganisations' | 'pendingWipes'> {
  const { localOrganisations, pendingWipes } = session;
  return {
    localOrganisations: localOrganisations.filter((local) => !isDeleted(local)),
    pendingWipes: [...pendingWipes, ...localOrganisations.filter(isDeleted)],
  };
}

/** Also wipes the copies of this device's other users, which can never sync again. */
export function applyOrganisationDeletion(
  session: StoredSession,
  organisationId: string,
): StoredSession {
  return {
    ...applyRemoval(session, organisationId),
    ...scheduleWipes(
      session,
      (local) => local.organisationId === organisationId,
    ),
    removedOrganisationName: null,
  };
}

/** endCode is null for a sign-out. Only account_deleted schedules a wipe. */
export function applySessionEnd(
  session: StoredSession,
  endCode: SessionEndCode | null,
): StoredSession {
  const identityKey = session.account?.user.identityKey;
  return {
    ...session,
    ...scheduleWipes(
      session,
      (local) =>
        endCode === 'account_deleted' && local.identityKey === identityKey,
    ),
    account: null,
    removedOrganisationName: null,
    endCode,
  };
}

export function applyNewMembership(
  session: StoredSession,
  membership: AccountMembership,
): StoredSession {
  const { account } = session;
  const { organisationId, userId } = membership;
  if (account?.user.id !== userId) {
    return session;
  }
  return applyAccount(
    {
      ...session,
      selectedOrganisationId: organisationId,
      removedOrganisationName: null,
    },
    {
      ...account,
      memberships: [
        ...account.memberships.filter(
          (other) => other.organisationId !== organisationId,
        ),
        membership,
      ],
      pendingInvites: account.pendingInvites.filter(
        (invite) => invite.organisation.id !== organisationId,
      ),
    },
  );
}
