// Writes the font subsets. With --check, it fails when one is out of date.
import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';

import { buildIconFont } from './iconFont';
import { buildTextFonts } from './textFonts';

const outputFiles = [...(await buildIconFont()), ...(await buildTextFonts())];

for (const [path, content] of outputFiles) {
  if (process.argv.includes('--check')) {
    assert.ok(
      content.equals(readFileSync(path)),
      `${path} is out of date; run "npm run generate:fonts"`,
    );
  } else {
    writeFileSync(path, content);
  }
}
