import { defineConfig } from '@playwright/test';

import browserConfig, {
  apiServer,
  appServer,
} from '../browser/playwright.config';

export default defineConfig({
  ...browserConfig,
  globalSetup: '../browser/support/globalSetup.ts',
  webServer: [
    apiServer,
    // In development mode, expo-router evaluates every route at start-up.
    { ...appServer, command: 'npm start -- --no-dev --minify' },
  ],
});
