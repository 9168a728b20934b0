import { parseDecimalInput } from '@forecount/domain';

/** Keeps the total of every currency's denominations below MAX_AMOUNT. */
export const MAX_PIECE_COUNT = 99_999;

/** Reads a typed number of notes or coins. Blank text is 0; invalid text is null. */
export function parsePieceCount(
  text: string,
  groupingSeparator: string,
): number | null {
  if (text.trim() === '') {
    return 0;
  }
  const result = parseDecimalInput(text, { maxDecimals: 0, groupingSeparator });
  if ('error' in result) {
    return null;
  }
  const pieceCount = Number(result.value);
  return pieceCount <= MAX_PIECE_COUNT ? pieceCount : null;
}
