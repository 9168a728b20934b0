import { ApiError, type InvitePreview } from '@forecount/api-client';
import { INVITE_CODE_LENGTH } from '@forecount/domain';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useSessionManager } from '@/session/useSession';

interface InvitePreviewState {
  preview: InvitePreview | undefined;
  isLoading: boolean;
  errorMessage: string | undefined;
  retryPreview: () => void;
}

/** Requests the preview as soon as code is complete. */
export function useInvitePreview(code: string): InvitePreviewState {
  const { t } = useTranslation('auth');
  const sessionManager = useSessionManager();
  const getErrorMessage = useErrorMessage();
  // Not a query: each automatic refetch of a wrong code would count towards the rate limit.
  const { mutate, reset, data, error, isPending } = useMutation({
    mutationFn: (completeCode: string) =>
      sessionManager.sendRequest((apiClient) =>
        apiClient.previewInvite(completeCode),
      ),
    onSuccess: () => Keyboard.dismiss(),
  });

  useEffect(() => {
    if (code.length === INVITE_CODE_LENGTH) {
      mutate(code);
    } else {
      reset();
    }
  }, [code, mutate, reset]);

  function describeError(): string | undefined {
    if (error instanceof ApiError && error.retryAfterSeconds) {
      return t('invite.rateLimited', {
        count: Math.ceil(error.retryAfterSeconds / 60),
      });
    }
    return error ? getErrorMessage(error) : undefined;
  }

  return {
    preview: data,
    isLoading: isPending,
    errorMessage: describeError(),
    retryPreview: () => mutate(code),
  };
}
