import { defineConfig } from '@playwright/test';

import { replaceDatabaseName } from '../../apps/api/scripts/databaseAdmin';
import {
  apiPort,
  apiUrl,
  appPort,
  appUrl,
  databaseName,
  findChromium,
  postgresUrl,
} from './support/environment';

export const apiServer = {
  command: 'npm run dev:once',
  cwd: '../../apps/api',
  env: {
    PORT: apiPort,
    DATABASE_URL: replaceDatabaseName(postgresUrl, databaseName),
  },
  url: `${apiUrl}/health`,
  timeout: 120_000,
};

export const appServer = {
  command: 'npm start',
  cwd: '../../apps/mobile/dev',
  // CI turns off file watching, so an edit cannot reload a running test.
  env: { CI: '1', RCT_METRO_PORT: appPort, EXPO_PUBLIC_API_URL: apiUrl },
  url: `${appUrl}/status`,
  timeout: 120_000,
};

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: appUrl,
    locale: 'en-GB',
    viewport: { width: 1194, height: 834 },
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
  },
  webServer: [apiServer, appServer],
});
