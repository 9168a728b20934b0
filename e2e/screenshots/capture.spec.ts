import path from 'node:path';

import { stressGroup } from './scenes/stress';
import { captureScene } from './support/captureScene';
import { defineSceneTests, VIEWPORTS } from './support/defineSceneTests';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../screenshots');

defineSceneTests(async (app, { configurationName, groupName, sceneName }) => {
  const viewports = [
    VIEWPORTS.tabletPortrait,
    VIEWPORTS.tablet,
    VIEWPORTS.phone,
    ...(groupName === stressGroup.name ? [VIEWPORTS.smallPhone] : []),
  ];
  await captureScene(
    app,
    path.join(OUTPUT_DIRECTORY, configurationName, groupName, sceneName),
    viewports.filter(({ width }) => width !== app.page.viewportSize()?.width),
  );
});
