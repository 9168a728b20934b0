import type { components, operations } from './schema.generated';

export type Schemas = components['schemas'];

export type Account = Schemas['Account'];
export type AccountMembership = Schemas['AccountMembership'];
export type ErrorCode = Schemas['ErrorCode'];
export type ErrorBody = Schemas['ErrorResponse']['error'];
export type Invite = Schemas['Invite'];
export type InvitePreview = Schemas['InvitePreview'];
export type Member = Schemas['Member'];
export type OpenInvite = Schemas['OpenInvite'];
export type PullResponse = Schemas['PullResponse'];
export type PushResponse = Schemas['PushResponse'];
export type Session = Schemas['Session'];
export type User = Schemas['User'];

type JsonBody<Message extends { content: { 'application/json': unknown } }> =
  Message['content']['application/json'];

export type Credentials = JsonBody<operations['createSession']['requestBody']>;
export type NewInvite = JsonBody<operations['createInvite']['requestBody']>;
export type MembershipChanges = JsonBody<
  operations['updateMembership']['requestBody']
>;
export type CreatedOrganisation = JsonBody<
  operations['createOrganisation']['responses'][200]
>;

export interface PushRequest {
  organisationId: string;
  /** The device's time at this attempt. */
  sentAt: string;
  ops: Schemas['SyncOp'][];
}

export interface PullRequest {
  organisationId: string;
  since?: string | null;
  /** Receives the cursor of a page that has a successor, before its body is read. */
  onNextCursor?: (cursor: string) => void;
}

export interface RecordKey {
  organisationId: string;
  id: string;
}

export interface ReceiptUpload extends RecordKey {
  stationId: string;
  file: Blob;
}

/**
 * One function per route. Each rejects with ApiError, NetworkError or
 * UnexpectedResponseError, and none retries.
 */
export interface ApiClient {
  createSession: (credentials: Credentials) => Promise<Session>;
  deleteSession: () => Promise<void>;

  getAccount: () => Promise<Account>;
  updateAccount: (changes: { name: string }) => Promise<Account>;
  deleteAccount: () => Promise<void>;

  createOrganisation: (fields: {
    name: string;
  }) => Promise<CreatedOrganisation>;
  renameOrganisation: (
    id: string,
    fields: { name: string },
  ) => Promise<{ organisation: Schemas['OrganisationRecord'] }>;
  deleteOrganisation: (id: string) => Promise<void>;

  listMembers: (organisationId: string) => Promise<Member[]>;
  updateMembership: (
    id: string,
    changes: MembershipChanges,
  ) => Promise<{ membership: Schemas['MembershipRecord'] }>;
  removeMembership: (id: string) => Promise<void>;

  createInvite: (invite: NewInvite) => Promise<Invite>;
  listInvites: (organisationId: string) => Promise<OpenInvite[]>;
  revokeInvite: (key: RecordKey) => Promise<void>;
  previewInvite: (code: string) => Promise<InvitePreview>;
  acceptInvite: (code: string) => Promise<{ membership: AccountMembership }>;

  pushOps: (request: PushRequest) => Promise<PushResponse>;
  pullChanges: (request: PullRequest) => Promise<PullResponse>;

  uploadReceipt: (upload: ReceiptUpload) => Promise<void>;
  /** Returns the bytes of a JPEG. */
  downloadReceipt: (key: RecordKey) => Promise<Uint8Array<ArrayBuffer>>;
}
