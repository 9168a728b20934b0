import type { ErrorBody, ErrorCode } from '@forecount/api-client';

export class HttpError extends Error {
  readonly status: number;
  readonly body: ErrorBody;

  constructor(status: number, code: ErrorCode, details?: Partial<ErrorBody>) {
    super(`request failed with ${code}`);
    this.status = status;
    this.body = { code, message: this.message, ...details };
  }
}

export function assertRequest(
  condition: unknown,
  status: number,
  code: ErrorCode,
): asserts condition {
  if (!condition) {
    throw new HttpError(status, code);
  }
}
