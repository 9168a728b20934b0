import type { Response } from 'supertest';

/** Returns the status and any error code, such as "204" or "403 forbidden". */
export function getOutcome({ status, body }: Response) {
  return body.error ? `${status} ${body.error.code}` : String(status);
}
