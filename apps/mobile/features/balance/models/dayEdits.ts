import { buildBalanceEdit, type RecordEdit } from '@forecount/domain';

import type { Wizard } from '../hooks/useWizard';

/** The edits that precede a save's entries: the balance, and the float left overnight. */
export function buildDayEdits(
  { detail, carriedFloatEdits }: Wizard,
  savedStep?: number,
): RecordEdit[] {
  return [
    buildBalanceEdit(detail.station.id, detail.businessDate, { savedStep }),
    ...carriedFloatEdits,
  ];
}
