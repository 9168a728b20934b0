import {
  ApiError,
  NetworkError,
  UnexpectedResponseError,
} from '@forecount/api-client';
import {
  EditRejectedError,
  NewerDatabaseError,
  StorageError,
} from '@forecount/offline-store';
import { useTranslation } from 'react-i18next';

/** Returns a function that describes any thrown value in the user's words. */
export function useErrorMessage(): (
  error: unknown,
  fallbackMessage?: string,
) => string {
  const { t } = useTranslation();

  return (error, fallbackMessage) => {
    if (error instanceof EditRejectedError) {
      return t(`rejections.${error.code}`);
    }
    if (error instanceof StorageError) {
      return t(`errors.storage.${error.code}`);
    }
    if (error instanceof NewerDatabaseError) {
      return t('errors.newerDatabase');
    }
    if (error instanceof ApiError) {
      // A newer server can send a code that this version has no text for.
      return t([`errors.api.${error.code}`, 'errors.unknown']);
    }
    if (error instanceof NetworkError) {
      return t('errors.unreachable');
    }
    if (error instanceof UnexpectedResponseError) {
      return t('errors.unexpectedResponse');
    }
    return fallbackMessage ?? t('errors.unknown');
  };
}
