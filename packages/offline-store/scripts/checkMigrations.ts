import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';

import {
  generateSQLiteDrizzleJson,
  generateSQLiteMigration,
} from 'drizzle-kit/api';

import config from '../drizzle.config';
import * as schema from '../src/database/schema';
import {
  MIGRATION_MODULE_PATH,
  MIGRATIONS_DIRECTORY,
  readFiles,
  renderMigrationModule,
} from './migrationFiles';

const snapshots = readFiles(`${MIGRATIONS_DIRECTORY}/meta`, '_snapshot.json');
const latestSnapshot = snapshots.at(-1);
assert.ok(latestSnapshot, `${MIGRATIONS_DIRECTORY} has no snapshot`);

const missingStatements = await generateSQLiteMigration(
  JSON.parse(latestSnapshot),
  await generateSQLiteDrizzleJson(schema, undefined, config.casing),
);
assert.ok(
  missingStatements.length === 0,
  `The schema differs from its migrations; run "npm run db:generate":\n${missingStatements.join('\n')}`,
);
assert.ok(
  readFileSync(MIGRATION_MODULE_PATH, 'utf8') === renderMigrationModule(),
  `${MIGRATION_MODULE_PATH} is out of date; run "npm run db:generate"`,
);
