import { StorageError } from '@forecount/offline-store';
import { showToast, useAppForm } from '@forecount/ui';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useSaveEdits } from '@/workspace/useSaveEdits';
import { useWorkspace } from '@/workspace/WorkspaceContext';

import {
  draftEntriesSchema,
  removeEntry,
  updateEntry,
  type DraftEntries,
} from './draftEntries';
import { DraftWriter } from './DraftWriter';
import { DraftContext, type Draft, type DraftSubmission } from './useDraft';

const EMPTY_SUBMISSION: DraftSubmission = { buildEdits: () => null };

function useDraftWriter(draftKey: string): DraftWriter {
  const { store } = useWorkspace();
  const getErrorMessage = useErrorMessage();
  const [writer] = useState(
    () =>
      new DraftWriter(store, draftKey, (error) => {
        // The input stays in the form, and its save reports any other failure.
        if (error instanceof StorageError && error.code === 'disk_full') {
          showToast(getErrorMessage(error), { type: 'error' });
        }
      }),
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () =>
      writer.flush(),
    );
    return () => {
      subscription.remove();
      writer.flush();
    };
  }, [writer]);

  return writer;
}

interface DraftProviderProps {
  /** Constant while mounted. */
  draftKey: string;
  /** The local value at draftKey when the step opened. */
  storedValue: unknown;
  children: ReactNode;
}

/** The form of one step. It keeps unsaved input on the device until a save clears it. */
export function DraftProvider({
  draftKey,
  storedValue,
  children,
}: DraftProviderProps): ReactNode {
  const { saveEdits, errorMessage } = useSaveEdits();
  const writer = useDraftWriter(draftKey);
  const [defaultValues] = useState(() => ({
    entries: draftEntriesSchema.catch({}).parse(storedValue),
  }));
  const form = useAppForm({
    defaultValues,
    onSubmitMeta: EMPTY_SUBMISSION,
    onSubmit: async ({ value, meta, formApi }) => {
      const edits = meta.buildEdits(value.entries);
      // A write that ran after the save would bring the saved input back.
      writer.flush();
      if (edits && (await saveEdits(edits, { clearLocalKey: draftKey }))) {
        formApi.reset({ entries: {} }, { keepDefaultValues: true });
        meta.onSaved?.();
      }
    },
  });

  function changeEntries(
    update: (entries: DraftEntries) => DraftEntries,
  ): void {
    if (!form.state.isSubmitting) {
      const entries = update(form.state.values.entries);
      form.setFieldValue('entries', entries);
      writer.scheduleWrite(entries);
    }
  }

  const draft: Draft = {
    store: form.store,
    errorMessage,
    addRow: (rowId) =>
      changeEntries((entries) => ({
        ...entries,
        [rowId]: { baseOpId: null, values: {} },
      })),
    updateRow: (row, changes) =>
      changeEntries((entries) => updateEntry(entries, row, changes)),
    updateRows: (rows, changes) =>
      changeEntries((entries) =>
        rows.reduce(
          (result, row) => updateEntry(result, row, changes),
          entries,
        ),
      ),
    resetRow: (rowId) =>
      changeEntries((entries) => removeEntry(entries, rowId)),
    discardInput: () => changeEntries(() => ({})),
    submit: async (submission) => {
      if (!form.state.isSubmitting) {
        await form.handleSubmit(submission);
      }
    },
  };

  return <DraftContext value={draft}>{children}</DraftContext>;
}
