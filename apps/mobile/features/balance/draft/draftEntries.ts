import { z } from 'zod';
import { shallow } from 'zustand/shallow';

import type { StepName } from '../models/stepNames';

const draftEntrySchema = z.object({
  /** The lastOpId of the row's record at the first keystroke. */
  baseOpId: z.string().nullable(),
  values: z.record(z.string(), z.string()),
});
export type DraftEntry = z.infer<typeof draftEntrySchema>;

export const draftEntriesSchema = z.record(z.string(), draftEntrySchema);

/**
 * A step's unsaved input, by row id. Only edited rows have an entry, so every
 * other row follows the stored records as they sync.
 */
export type DraftEntries = z.infer<typeof draftEntriesSchema>;

export type RowValues = DraftEntry['values'];

/** The value of a yes-or-no field when it is set; otherwise it is empty. */
export const CHECKED = 'true';

export interface DraftRow<Values extends RowValues = RowValues> {
  id: string;
  record: { lastOpId: string | null } | undefined;
  /** The texts that the row shows until it is edited. */
  defaultValues: Values;
  /** Keeps the entry when its values return to the defaults, so that the row stays listed. */
  keepsBlankEntry?: boolean;
  /** Defaults that change with time, and that the first edit therefore copies. */
  pinnedValues?: RowValues;
}

export function getRowValues<Values extends RowValues>(
  row: DraftRow<Values>,
  entry: DraftEntry | undefined,
): Values {
  return { ...row.defaultValues, ...entry?.values };
}

export function removeEntry(
  entries: DraftEntries,
  rowId: string,
): DraftEntries {
  const { [rowId]: _removedEntry, ...otherEntries } = entries;
  return otherEntries;
}

export function updateEntry(
  entries: DraftEntries,
  row: DraftRow,
  changes: RowValues,
): DraftEntries {
  // A stored row is copied whole, so a sync cannot change one of its fields during the edit.
  const { baseOpId, values } = entries[row.id] ?? {
    baseOpId: row.record?.lastOpId ?? null,
    values: row.record ? row.defaultValues : {},
  };
  const entry = {
    baseOpId,
    values: { ...row.pinnedValues, ...values, ...changes },
  };
  const isUnchanged = shallow(getRowValues(row, entry), row.defaultValues);
  return isUnchanged && !row.keepsBlankEntry
    ? removeEntry(entries, row.id)
    : { ...entries, [row.id]: entry };
}

/** Returns false when entries hold nothing but blank new rows. */
export function hasInput(entries: DraftEntries): boolean {
  return Object.values(entries).some(
    ({ baseOpId, values }) =>
      baseOpId !== null || Object.values(values).some((text) => text !== ''),
  );
}

export function getDraftKeyPrefix(balanceId: string): string {
  return `balanceDraft/${balanceId}/`;
}

/** Sales are typed per shift; the other steps once for the day. */
export function getDraftKey(
  balanceId: string,
  stepName: StepName,
  shiftId: string | null,
): string {
  const key = `${getDraftKeyPrefix(balanceId)}${stepName}`;
  return stepName === 'sales' && shiftId !== null ? `${key}/${shiftId}` : key;
}
