import {
  ApiError,
  NetworkError,
  UnexpectedResponseError,
} from '@forecount/api-client';

import { StorageError } from '../database/errors';
import type { SyncFailure } from './syncContext';

/** Only a well-formed error of our server matches; a captive portal's page never does. */
export function hasErrorCode(
  error: unknown,
  ...codes: ApiError['code'][]
): boolean {
  return error instanceof ApiError && codes.includes(error.code);
}

export function isConnectionFailure(error: unknown): boolean {
  return (
    error instanceof NetworkError || error instanceof UnexpectedResponseError
  );
}

export function describeFailure(
  stage: SyncFailure['stage'],
  error: unknown,
): SyncFailure {
  if (error instanceof ApiError) {
    return { stage, code: error.code, status: error.status };
  }
  if (error instanceof UnexpectedResponseError) {
    return { stage, code: 'unexpected_response', status: error.status };
  }
  if (error instanceof NetworkError) {
    return { stage, code: error.reason };
  }
  if (error instanceof StorageError) {
    return { stage, code: `storage_${error.code}` };
  }
  return { stage, code: 'unknown' };
}
