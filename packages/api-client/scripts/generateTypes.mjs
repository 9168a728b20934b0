import { readFile, writeFile } from 'node:fs/promises';

import generateAst, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import ts from 'typescript';

const inputUrl = new URL('../../../apps/api/openapi.json', import.meta.url);
const outputUrl = new URL('../src/schema.generated.ts', import.meta.url);

const ast = await generateAst(inputUrl, {
  // A request may omit a field that has a default.
  defaultNonNullable: false,
  enumValues: true,
  transform: ({ format }) =>
    format === 'binary'
      ? ts.factory.createTypeReferenceNode('Blob')
      : undefined,
});
const source = COMMENT_HEADER + astToString(ast);

if (!process.argv.includes('--check')) {
  await writeFile(outputUrl, source);
} else if ((await readFile(outputUrl, 'utf8')) !== source) {
  console.error('schema.generated.ts is outdated. Run "npm run generate:api".');
  process.exitCode = 1;
}
