import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

export const SYNC_FAILURE_MESSAGE = 'Sync failed';

const ALLOWED_TAG_NAMES = [
  'sync.stage',
  'sync.code',
  'sync.status',
  'os',
  'os.version',
];
const ERROR_CLASS_NAME = /^[A-Za-z]{0,40}(Error|Exception|Rejection)$/;
const BUNDLE_FILE_NAME = /^app:\/\/\/(index\.android\.bundle|main\.jsbundle)$/;

/** Keeps only bundle positions; the source map restores the function names. */
function buildFrames({
  stacktrace,
  value: message = '',
}: Exception): StackFrame[] {
  return (stacktrace?.frames ?? [])
    .filter(({ filename = '', lineno, colno }) => {
      // error.stack starts with the message, whose lines can parse as frames.
      const isPartOfMessage = message.includes(`:${lineno}:`);
      return (
        BUNDLE_FILE_NAME.test(filename) &&
        colno !== undefined &&
        !isPartOfMessage
      );
    })
    .map(({ filename, lineno, colno }) => ({ filename, lineno, colno }));
}

/** Omits the message, because a database error's message can hold bound values. */
function buildException(exception: Exception): Exception {
  const { type = '', mechanism } = exception;
  return {
    type: ERROR_CLASS_NAME.test(type) ? type : 'Error',
    mechanism: mechanism && {
      type: mechanism.type,
      handled: mechanism.handled,
    },
    stacktrace: { frames: buildFrames(exception) },
  };
}

/** Builds the event that leaves the device, from an allow-list of fields. */
export function buildCrashEvent(event: ErrorEvent): ErrorEvent {
  const tags = Object.entries(event.tags ?? {}).filter(([name]) =>
    ALLOWED_TAG_NAMES.includes(name),
  );
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    environment: event.environment,
    debug_meta: event.debug_meta,
    fingerprint: event.fingerprint,
    tags: Object.fromEntries(tags),
    message: event.message === SYNC_FAILURE_MESSAGE ? event.message : undefined,
    exception: event.exception?.values && {
      values: event.exception.values.map(buildException),
    },
  };
}
