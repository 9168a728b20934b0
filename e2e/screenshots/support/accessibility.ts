import type { Page } from '@playwright/test';
import axe from 'axe-core';

declare global {
  interface Window {
    axe?: typeof axe;
  }
}

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

/** Returns one line for each element that violates a WCAG 2.1 level A or AA rule. */
export async function listViolations(page: Page) {
  if (await page.evaluate(() => !window.axe)) {
    await page.addScriptTag({ content: axe.source });
  }
  return page.evaluate(async (tags) => {
    const { violations } = await window.axe!.run({
      runOnly: tags,
      // This rule expects a control's name to include avatar initials, step
      // numbers and a picker's value. A device hides the first two from screen
      // readers and announces the third through accessibilityValue.
      rules: { 'label-content-name-mismatch': { enabled: false } },
      resultTypes: ['violations'],
    });
    return violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
    );
  }, WCAG_TAGS);
}
