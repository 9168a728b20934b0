import {
  replaceDatabaseName,
  runStatement,
} from '../../../apps/api/scripts/databaseAdmin';
import { appUrl, databaseName, postgresUrl } from './environment';

/** Metro builds on the first request, which would otherwise count against a test's timeout. */
async function buildBundle() {
  const html = await (await fetch(appUrl)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)![1]!;
  const response = await fetch(new URL(bundlePath, appUrl));
  const body = await response.text();
  if (!response.ok) {
    throw new Error(
      `Metro returned ${response.status}: ${body.slice(0, 2000)}`,
    );
  }
}

function dropDatabase() {
  return runStatement(
    replaceDatabaseName(postgresUrl, 'postgres'),
    `DROP DATABASE ${databaseName} WITH (FORCE)`,
  );
}

export default async function setUpRun() {
  await buildBundle();
  return dropDatabase;
}
