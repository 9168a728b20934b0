// "npm run dev" also runs this file first, because its watcher does not exit on a failure.
import { parseConfig } from '../src/config';
import {
  describeDatabaseFailure,
  DEV_DATABASE_URL,
  ensureDatabaseExists,
} from './devDatabase';

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

if (process.env.NODE_ENV === 'production') {
  exitWithMessage(
    'The dev server lets anyone sign in, so it refuses NODE_ENV=production. Use "npm run build" and "npm start".',
  );
}

export const config = parseConfig({
  ...process.env,
  DATABASE_URL: process.env.DATABASE_URL || DEV_DATABASE_URL,
  LOG_LEVEL: process.env.LOG_LEVEL || 'warn',
});
await ensureDatabaseExists(config.DATABASE_URL).catch((error: unknown) =>
  exitWithMessage(describeDatabaseFailure(config.DATABASE_URL, error)),
);
