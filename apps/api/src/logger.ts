import { pino, type DestinationStream, type Logger } from 'pino';

/** Omits custom properties: a TypeORM error carries the query's bound values. */
export function serializeError(error: Error): object {
  return { type: error.name, message: error.message, stack: error.stack };
}

export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
