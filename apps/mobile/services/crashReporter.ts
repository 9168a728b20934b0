import type { SyncFailure } from '@forecount/offline-store';
import * as Sentry from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { buildCrashEvent, SYNC_FAILURE_MESSAGE } from './crashEvent';

export interface CrashReporterService {
  reportError: (error: unknown) => void;
  reportSyncFailure: (failure: SyncFailure) => void;
  /** Passes fatal errors to listener instead of ending the app, until the returned function is called. */
  interceptFatalErrors: (listener: (error: unknown) => void) => () => void;
}

/** Being offline is normal at a station, and Sentry is unreachable then too. */
const UNREPORTED_SYNC_CODE = 'unreachable';

function interceptFatalErrors(listener: (error: unknown) => void): () => void {
  const previousHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    if (isFatal) {
      console.error(error);
      listener(error);
    } else {
      previousHandler(error, isFatal);
    }
  });
  return () => ErrorUtils.setGlobalHandler(previousHandler);
}

/** Also reports uncaught errors and unhandled rejections. Without dsn it reports nothing. */
export function createSentryCrashReporter(
  dsn: string | undefined,
): CrashReporterService {
  if (dsn) {
    Sentry.init({
      dsn,
      release: `forecount@${Constants.expoConfig?.version}`,
      initialScope: {
        tags: { os: Platform.OS, 'os.version': Platform.Version },
      },
      beforeSend: buildCrashEvent,
      // The native SDKs send their own events, which would bypass beforeSend.
      enableNative: false,
      enableAutoSessionTracking: false,
      sendClientReports: false,
      maxBreadcrumbs: 0,
    });
  }
  return {
    interceptFatalErrors,
    reportError(error) {
      Sentry.captureException(error);
    },
    reportSyncFailure({ stage, code, status }) {
      if (code !== UNREPORTED_SYNC_CODE) {
        Sentry.captureEvent({
          message: SYNC_FAILURE_MESSAGE,
          level: 'warning',
          fingerprint: [stage, code],
          tags: {
            'sync.stage': stage,
            'sync.code': code,
            'sync.status': status,
          },
        });
      }
    },
  };
}
