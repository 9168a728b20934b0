import type { RecordEdit, RejectionCode } from '@forecount/domain';
import { EditRejectedError } from '@forecount/offline-store';
import { showToast } from '@forecount/ui';
import { useState } from 'react';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useServices } from '@/services/ServicesContext';

import { useWorkspace } from './WorkspaceContext';

interface SaveOptions {
  /** A local value, such as a form draft, to delete in the same transaction. */
  clearLocalKey?: string;
  /** For an action that has no place to show errorMessage, such as Undo. */
  showsErrorToast?: boolean;
}

interface SaveEditsResult {
  /** Saves all edits or none. Resolves to false, and sets errorMessage, on failure. */
  saveEdits: (edits: RecordEdit[], options?: SaveOptions) => Promise<boolean>;
  errorMessage: string | undefined;
  rejectionCode: RejectionCode | undefined;
  clearError: () => void;
}

export function useSaveEdits(): SaveEditsResult {
  const { store, waitForQueries } = useWorkspace();
  const { haptics } = useServices();
  const getErrorMessage = useErrorMessage();
  const [error, setError] = useState<unknown>(null);

  async function saveEdits(
    edits: RecordEdit[],
    { clearLocalKey, showsErrorToast }: SaveOptions = {},
  ): Promise<boolean> {
    setError(null);
    try {
      await store.saveEdits(edits, { clearLocalKey });
    } catch (saveError) {
      haptics.notifyError();
      setError(saveError);
      if (showsErrorToast) {
        showToast(getErrorMessage(saveError), { type: 'error' });
      }
      return false;
    }
    haptics.notifySuccess();
    await waitForQueries();
    return true;
  }

  return {
    saveEdits,
    errorMessage: error ? getErrorMessage(error) : undefined,
    rejectionCode: error instanceof EditRejectedError ? error.code : undefined,
    clearError: () => setError(null),
  };
}
