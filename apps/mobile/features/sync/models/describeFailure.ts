import type { FailedEntry } from '@forecount/offline-store';

import type { TextContext } from './entryFields';

/** Says why the server refused an entry. */
export function describeFailure(
  { code, entry }: FailedEntry,
  t: TextContext['t'],
): string {
  const { type } = entry.values;
  if (
    code === 'invalid_transition' &&
    (type === 'closed' || type === 'reopened' || type === 'approved')
  ) {
    return t(`failed.staleTransitions.${type}`);
  }
  if (
    entry.entity === 'balance' &&
    (code === 'invalid_transition' || code === 'balance_closed')
  ) {
    return t('failed.staleTransitions.discarded');
  }
  if (
    code === 'balance_closed' ||
    code === 'payload_too_large' ||
    code === 'photo_rejected'
  ) {
    return t(`failed.reasons.${code}`);
  }
  // A newer server can send a code that this version has no text for.
  return t([`common:rejections.${code}`, 'common:errors.unknown']);
}
