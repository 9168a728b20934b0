import { build } from 'esbuild';

import apiPackage from '../package.json' with { type: 'json' };

await build({
  entryPoints: ['src/main.ts'],
  outfile: process.argv[2] ?? 'dist/main.js',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // TypeORM identifies entities and migrations by their class names.
  keepNames: true,
  preserveSymlinks: true,
  // The domain package is TypeScript source, so it is the only one bundled.
  external: Object.keys(apiPackage.dependencies).filter(
    (name) => name !== '@forecount/domain',
  ),
});
