import { expect, type Page, type ViewportSize } from '@playwright/test';

import type { AppDriver } from './AppDriver';

const MAX_FULL_HEIGHT = 3200;
const MIN_HIDDEN_HEIGHT = 100;

/** The app scrolls inside views, so Playwright's fullPage option has no effect. */
function measureHiddenHeight(page: Page) {
  return page.evaluate(() => {
    const layer = document.querySelector('[aria-modal=true]') ?? document.body;
    const hiddenHeights = [...layer.querySelectorAll('div')]
      .filter(
        (element) =>
          element.scrollHeight > element.clientHeight &&
          getComputedStyle(element).overflowY === 'auto' &&
          !element.closest('[aria-hidden=true]'),
      )
      .map((element) => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...hiddenHeights);
  });
}

/** Writes one image for each viewport, and one of the first viewport's whole content when it scrolls. */
export async function captureScene(
  app: AppDriver,
  pathPrefix: string,
  otherViewports: ViewportSize[],
) {
  const { page } = app;
  const initialViewport = page.viewportSize()!;
  const sheets = page.getByTestId('sheet');
  const sheetCount = await sheets.count();
  const hiddenHeight = await measureHiddenHeight(page);

  async function captureViewport(viewport: ViewportSize, suffix = '') {
    await page.setViewportSize(viewport);
    await app.waitUntilIdle();
    await page.screenshot({
      path: `${pathPrefix}-${viewport.width}${suffix}.png`,
    });
  }

  await captureViewport(initialViewport);
  if (hiddenHeight >= MIN_HIDDEN_HEIGHT) {
    const { width, height } = initialViewport;
    await captureViewport(
      { width, height: Math.min(height + hiddenHeight, MAX_FULL_HEIGHT) },
      '-full',
    );
  }
  for (const viewport of otherViewports) {
    await captureViewport(viewport);
  }
  expect(await sheets.count(), 'sheets open after resizing').toBe(sheetCount);
}
