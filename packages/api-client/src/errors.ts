import type { ErrorBody, ErrorCode } from './types';

/** A well-formed error response of the Forecount server. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: ErrorCode;
  readonly retryAfterSeconds: ErrorBody['retryAfterSeconds'];
  readonly organisations: ErrorBody['organisations'];

  constructor(status: number, body: ErrorBody) {
    super(body.message);
    this.name = 'ApiError';
    this.status = status;
    this.code = body.code;
    this.retryAfterSeconds = body.retryAfterSeconds;
    this.organisations = body.organisations;
  }
}

/** No complete response arrived. The server may still have run the request. */
export class NetworkError extends Error {
  readonly reason: 'timeout' | 'unreachable';

  constructor(reason: NetworkError['reason'], options?: ErrorOptions) {
    super(`network request failed: ${reason}`, options);
    this.name = 'NetworkError';
    this.reason = reason;
  }
}

/** A response that is not the server's, such as the page of a captive portal or proxy. */
export class UnexpectedResponseError extends Error {
  readonly status: number;

  constructor(status: number) {
    super(`response with status ${status} does not match the API contract`);
    this.name = 'UnexpectedResponseError';
    this.status = status;
  }
}

/** The codes with which the server ends a session. */
export type SessionEndCode = 'unauthorized' | 'account_deleted';

export function getSessionEndCode(error: unknown): SessionEndCode | null {
  const code = error instanceof ApiError ? error.code : null;
  return code === 'unauthorized' || code === 'account_deleted' ? code : null;
}
