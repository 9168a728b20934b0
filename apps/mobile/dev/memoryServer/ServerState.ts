import type { CreatedOrganisation, Invite, User } from '@forecount/api-client';
import {
  createId,
  hasPermission,
  type Membership,
  type Permission,
} from '@forecount/domain';

import { assertRequest } from './httpError';
import { MemoryOrganisation } from './MemoryOrganisation';

export interface Identity {
  subject: string;
  name?: string | null;
  email?: string | null;
}

export interface StoredInvite extends Invite {
  organisationId: string;
  usedBy: string | null;
  isRevoked: boolean;
}

export interface MemberAccess {
  organisation: MemoryOrganisation;
  member: Membership;
}

export interface Upload {
  request: Request;
  organisationId: string;
  userId: string;
  photoId: string;
}

export interface MemoryServerOptions {
  getTime?: () => Date;
  /** The number of changes that one pull page covers. */
  pageChangeCount?: number;
  /** Needed on Hermes, whose Request cannot read a multipart body. */
  readUploadedFile?: (upload: Upload) => Promise<Blob>;
}

async function readMultipartFile({ request }: Upload): Promise<Blob> {
  const form = await request.formData().catch(() => null);
  const file: unknown = form?.getAll('file')[0];
  assertRequest(file instanceof Blob, 400, 'invalid_request');
  return file;
}

/** What the real server keeps in PostgreSQL. */
export class ServerState {
  readonly getTime: () => Date;
  readonly pageChangeCount: number;
  readonly readUploadedFile: (upload: Upload) => Promise<Blob>;
  readonly usersBySubject = new Map<string, User>();
  readonly userIdsByToken = new Map<string, string>();
  readonly identitiesByToken = new Map<string, Identity>();
  readonly organisationsById = new Map<string, MemoryOrganisation>();
  readonly deletedOrganisationIds = new Set<string>();
  readonly wrongCodeTimesByUserId = new Map<string, number[]>();
  invites: StoredInvite[] = [];

  constructor({
    getTime = () => new Date(),
    pageChangeCount = 5000,
    readUploadedFile = readMultipartFile,
  }: MemoryServerOptions = {}) {
    this.getTime = getTime;
    this.pageChangeCount = pageChangeCount;
    this.readUploadedFile = readUploadedFile;
  }

  /** Returns the existing user when subject is known. */
  createUser({ subject, name, email }: Identity): User {
    const user = this.usersBySubject.get(subject) ?? {
      id: createId(),
      identityKey: subject,
      name: name ?? null,
      email: email?.toLowerCase() ?? null,
    };
    this.usersBySubject.set(subject, user);
    return user;
  }

  getUser(userId: string | undefined): User {
    const user = [...this.usersBySubject.values()].find(
      ({ id }) => id === userId,
    );
    assertRequest(user, 401, userId ? 'account_deleted' : 'unauthorized');
    return user;
  }

  /** Returns the bearer token. */
  createSession(userId: string): string {
    const token = createId();
    this.userIdsByToken.set(token, userId);
    return token;
  }

  createOrganisation(ownerId: string, name: string): CreatedOrganisation {
    const organisation = new MemoryOrganisation(createId(), this.getTime);
    this.organisationsById.set(organisation.id, organisation);
    const record = organisation.setName(name, ownerId);
    const owner = organisation.activateMember(this.getUser(ownerId), {
      role: 'owner',
      stationIds: [],
    });
    return {
      organisation: record,
      membership: organisation.describeMembership(owner),
    };
  }

  getOrganisation(organisationId: string): MemoryOrganisation {
    const organisation = this.organisationsById.get(organisationId);
    assertRequest(organisation, 404, 'not_found');
    return organisation;
  }

  /** Lists the user's present and former memberships. */
  listAccess(userId: string): MemberAccess[] {
    return [...this.organisationsById.values()].flatMap((organisation) => {
      const member = organisation.findMembership(userId);
      return member ? [{ organisation, member }] : [];
    });
  }

  /** Also accepts a removed member, whose unsent work the server keeps. */
  requireAnyAccess(organisationId: string, userId: string): MemberAccess {
    assertRequest(
      !this.deletedOrganisationIds.has(organisationId),
      403,
      'membership_removed',
    );
    const access = this.listAccess(userId).find(
      ({ organisation }) => organisation.id === organisationId,
    );
    assertRequest(access, 403, 'not_a_member');
    return access;
  }

  requireAccess(
    organisationId: string,
    userId: string,
    permission?: Permission,
  ): MemberAccess {
    const access = this.requireAnyAccess(organisationId, userId);
    assertRequest(access.member.status === 'active', 403, 'membership_removed');
    assertRequest(
      !permission || hasPermission(access.member, permission),
      403,
      'forbidden',
    );
    return access;
  }
}
