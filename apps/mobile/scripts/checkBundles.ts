// Exports the production app for iOS and Android, and fails when a bundle
// contains a project file from a dev/ or test/ directory.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { APP_DIRECTORY, runExpo } from './runExpo';

const PLATFORMS = ['ios', 'android'];
const NON_PRODUCTION_PATH = /(^|\/)(dev|test)\/|\.test\./;

function readProjectSources(platform: string): string[] {
  const bundleDirectory = path.join(
    APP_DIRECTORY,
    'dist/_expo/static/js',
    platform,
  );
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName): string[] =>
        JSON.parse(readFileSync(path.join(bundleDirectory, fileName), 'utf8'))
          .sources,
    )
    .filter((source) => !source.includes('node_modules'));
}

runExpo(APP_DIRECTORY, [
  'export',
  '--source-maps',
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
]);

for (const platform of PLATFORMS) {
  const sources = readProjectSources(platform);
  assert.ok(
    sources.some((source) => source.endsWith('createRoot.tsx')),
    `the ${platform} source map does not list the app's files`,
  );
  assert.deepEqual(
    sources.filter((source) => NON_PRODUCTION_PATH.test(source)),
    [],
  );
  console.log(
    `${platform}: ${sources.length} project files, none from dev/ or test/`,
  );
}
