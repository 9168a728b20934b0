/** Has no 0, O, 1, I or L, and no B, S or Z, which resemble 8, 5 and 2. */
const INVITE_CODE_ALPHABET = 'ACDEFGHJKMNPQRTUVWXY23456789';
export const INVITE_CODE_LENGTH = 6;

const INVITE_CODE_PATTERN = new RegExp(
  `\\b[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH}}\\b`,
  'g',
);

/** getRandomIndex returns an integer from 0 to length - 1. */
export function buildInviteCode(
  getRandomIndex: (length: number) => number,
): string {
  return Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(getRandomIndex(INVITE_CODE_ALPHABET.length)),
  ).join('');
}

/** Ignores letter case, and the spaces, dashes and invisible marks of a pasted code. */
export function normalizeInviteCode(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[^\p{L}\p{N}]/gu, '')
    .toUpperCase();
}

/** Returns the last code in a pasted link or message, else the possibly incomplete typed code. */
export function extractInviteCode(text: string): string {
  return (
    text.match(INVITE_CODE_PATTERN)?.at(-1) ??
    normalizeInviteCode(text).slice(0, INVITE_CODE_LENGTH)
  );
}
