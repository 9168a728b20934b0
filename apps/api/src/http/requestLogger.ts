import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

import { serializeError } from '../logger';

/** Logs an allowlist of fields, so headers, query strings and bodies never reach the log. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: ({ method, path, ip }: Request) => ({ method, path, ip }),
      res: ({ statusCode }: Response) => ({ statusCode }),
      err: serializeError,
    },
    customLogLevel: (_request, response) =>
      response.statusCode >= 500 ? 'error' : 'info',
  });
}
