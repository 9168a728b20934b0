import type { NextFunction, Request, Response } from 'express';
import { z } from 'zod';

import { HttpError } from './httpError';

/** Express and its body parser mark the client's faults with a 4xx status. */
const clientErrorSchema = z.object({ status: z.int().min(400).max(499) });

function convertToHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) {
    return error;
  }
  switch (clientErrorSchema.safeParse(error).data?.status) {
    case undefined:
      return new HttpError('internal_error', 'internal server error', {
        cause: error,
      });
    case 413:
      return new HttpError('payload_too_large', 'request body is too large');
    case 415:
      return new HttpError(
        'unsupported_media_type',
        'request body has an unsupported charset or encoding',
      );
    default:
      return new HttpError(
        'invalid_request',
        error instanceof URIError
          ? 'URL has invalid percent-encoding'
          : 'request body is not a valid JSON object or array',
      );
  }
}

export function handleUnknownRoute(request: Request): never {
  throw new HttpError('not_found', `no ${request.method} route has this path`);
}

export function handleError(
  error: unknown,
  _request: Request,
  response: Response,
  next: NextFunction,
): void {
  if (response.headersSent) {
    next(error);
    return;
  }
  const { status, code, message, details, cause } = convertToHttpError(error);
  if (status >= 500 && cause instanceof Error) {
    // pino-http writes response.err to the request's log line.
    response.err = cause;
  }
  if (status === 401) {
    response.set('WWW-Authenticate', 'Bearer');
  }
  if (details.retryAfterSeconds !== undefined) {
    response.set('Retry-After', String(details.retryAfterSeconds));
  }
  response.status(status).json({ error: { code, message, ...details } });
}
