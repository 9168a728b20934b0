import { readFile, writeFile } from 'node:fs/promises';

import { createOpenApiDocument } from '../src/http/openApi';
import { apiRoutes } from '../src/routes';

const outputUrl = new URL('../openapi.json', import.meta.url);
const json = `${JSON.stringify(createOpenApiDocument(apiRoutes), null, 2)}\n`;

if (!process.argv.includes('--check')) {
  await writeFile(outputUrl, json);
} else if ((await readFile(outputUrl, 'utf8')) !== json) {
  console.error('openapi.json is outdated. Run "npm run generate:api".');
  process.exitCode = 1;
}
