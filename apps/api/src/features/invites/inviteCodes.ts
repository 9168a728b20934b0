import { randomInt } from 'node:crypto';

/** Has no 0, O, 1, I or L, and no B, S or Z, which resemble 8, 5 and 2. */
const CODE_ALPHABET = 'ACDEFGHJKMNPQRTUVWXY23456789';
const CODE_LENGTH = 6;

export function generateInviteCode(): string {
  return Array.from({ length: CODE_LENGTH }, () =>
    CODE_ALPHABET.charAt(randomInt(CODE_ALPHABET.length)),
  ).join('');
}

/** Ignores letter case, and the spaces, dashes and invisible marks of a pasted code. */
export function normalizeInviteCode(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[^\p{L}\p{N}]/gu, '')
    .toUpperCase();
}
