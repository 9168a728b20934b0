import type { Account, AccountMembership } from '@forecount/api-client';

/** An organisation whose data this device holds for a user. */
export interface LocalOrganisation {
  userId: string;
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
  /** True from a 401 until the next sign-in. */
  isExpired: boolean;
}

export const EMPTY_STORED_SESSION: StoredSession = {
  account: null,
  selectedOrganisationId: null,
  localOrganisations: [],
  pendingWipes: [],
  pendingInviteCode: null,
  removedOrganisationName: null,
  isExpired: false,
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
  return account.memberships.some(
    ({ userId, organisationId }) =>
      userId === local.userId && organisationId === local.organisationId,
  );
}

/** Lists the user's local organisations that the server no longer reports. */
export function listFormerOrganisations({
  account,
  localOrganisations,
}: StoredSession): LocalOrganisation[] {
  return localOrganisations.filter(
    (local) => local.userId === account?.user.id && !isMemberOf(account, local),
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
      ...account.memberships.map(
        ({ userId, organisationId, organisationName }) => ({
          userId,
          organisationId,
          name: organisationName,
        }),
      ),
    ],
    isExpired: false,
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
      local.userId === account?.user.id &&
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

export function applyAccountDeletion(
  session: StoredSession,
  userId: string,
): StoredSession {
  return {
    ...session,
    ...scheduleWipes(session, (local) => local.userId === userId),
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
