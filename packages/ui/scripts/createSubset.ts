import { readFileSync } from 'node:fs';

import subsetFont from 'subset-font';

const SUBSET_OPTIONS = {
  targetFormat: 'sfnt' as const,
  // The OpenType features that apply by default, and tabular figures.
  keepFeatures: ['calt', 'ccmp', 'kern', 'locl', 'mark', 'mkmk', 'tnum'],
  // The name table's licence description and licence URL.
  preserveNameIds: [13, 14],
};

/** Returns a font with only codePoints. fontSpecifier names a font file in a package. */
export function createSubset(
  fontSpecifier: string,
  codePoints: readonly number[],
): Promise<Buffer> {
  return subsetFont(
    readFileSync(new URL(import.meta.resolve(fontSpecifier))),
    String.fromCodePoint(...codePoints),
    SUBSET_OPTIONS,
  );
}
