import { z } from 'zod';
import { shallow } from 'zustand/shallow';

import type { StepName } from '../models/stepNames';

const draftEntrySchema = z.object({
  /** The lastOpId of the row's record at the first keystroke. */
  baseOpId: z.string().nullable(),
  values: z.record(z.string(), z.string()),
  /** The row's liveValues at the latest keystroke. */
  liveValues: z.record(z.string(), z.string()).optional(),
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
  /** Stored values that another screen can set. Each follows the record until it is edited. */
  liveValues?: RowValues;
}

export function getRowValues<Values extends RowValues>(
  row: DraftRow<Values>,
  entry: DraftEntry | undefined,
): Values {
  const uneditedValues = Object.entries(row.liveValues ?? {}).filter(
    ([name]) => entry?.values[name] === entry?.liveValues?.[name],
  );
  return {
    ...row.defaultValues,
    ...entry?.values,
    ...Object.fromEntries(uneditedValues),
  };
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
  const previousEntry = entries[row.id];
  // A stored row is copied whole, so a sync changes only its liveValues during the edit.
  const values = row.record
    ? getRowValues(row, previousEntry)
    : previousEntry?.values;
  const entry = {
    baseOpId: previousEntry
      ? previousEntry.baseOpId
      : (row.record?.lastOpId ?? null),
    values: { ...row.pinnedValues, ...values, ...changes },
    liveValues: row.liveValues,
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
