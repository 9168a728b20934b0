import { test } from '@playwright/test';

import { SCENE_GROUPS } from '../catalogue';
import { AppDriver } from './AppDriver';

export const VIEWPORTS = {
  smallPhone: { width: 360, height: 740 },
  phone: { width: 390, height: 844 },
  tabletPortrait: { width: 834, height: 1194 },
  tablet: { width: 1194, height: 834 },
};

const CONFIGURATIONS = [
  {
    language: 'en',
    locale: 'en-GB',
    colorScheme: 'light',
    viewport: VIEWPORTS.tablet,
  },
  {
    language: 'fr',
    locale: 'fr-FR',
    colorScheme: 'dark',
    viewport: VIEWPORTS.phone,
  },
] as const;

interface SceneNames {
  configurationName: string;
  groupName: string;
  sceneName: string;
}

/** Declares one test for each scene in each configuration, which opens the scene and calls inspectScene. */
export function defineSceneTests(
  inspectScene: (app: AppDriver, names: SceneNames) => Promise<void>,
) {
  test.describe.configure({ mode: 'parallel' });

  for (const { name: groupName, setUp, scenes } of SCENE_GROUPS) {
    for (const { language, ...pageOptions } of CONFIGURATIONS) {
      const configurationName = `${language}-${pageOptions.colorScheme}`;

      test.describe(`${configurationName} ${groupName}`, () => {
        test.describe.configure({ mode: 'default' });
        let app: AppDriver;

        test.beforeAll(async ({ browser }) => {
          const page = await browser.newPage({
            ...pageOptions,
            reducedMotion: 'reduce',
          });
          app = new AppDriver(page, language);
          await setUp(app);
          app.page.setDefaultTimeout(30_000);
        });

        test.afterEach(async () => {
          await app.page.unrouteAll();
          await app.page.context().setOffline(false);
          await app.page.setViewportSize(pageOptions.viewport);
        });

        test.afterAll(() => app.page.close());

        for (const [sceneName, openScene] of Object.entries(scenes)) {
          test(sceneName, async () => {
            await openScene(app);
            await app.waitUntilIdle();
            await inspectScene(app, {
              configurationName,
              groupName,
              sceneName,
            });
          });
        }
      });
    }
  }
}
