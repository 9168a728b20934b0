import { expect, type Locator, type Page } from '@playwright/test';

import { buildTextPattern, type Language } from './translations';

/** A translation key, or a pattern for text that users entered. */
export type Label = string | RegExp;

const SHEET_SELECTOR = '[aria-modal=true]';
const IDLE_DURATION_MS = 100;

/** Operates the app in either language. */
export class AppDriver {
  readonly page: Page;
  readonly language: Language;

  constructor(page: Page, language: Language) {
    this.page = page;
    this.language = language;
  }

  /** Navigates as the browser's history does, which is much faster than a page load. */
  async openRoute(route: string) {
    await this.closeSheets();
    await this.page.evaluate((url) => {
      history.pushState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    }, route);
    await this.waitUntilIdle();
  }

  /** Presses the first button or option that matches each label in turn. */
  async pressControls(...labels: Label[]) {
    for (const label of labels) {
      const layer = await this.getTopLayer();
      const name = this.getPattern(label);
      await layer
        .getByRole('button', { name })
        .or(layer.getByRole('radio', { name }))
        .first()
        .click();
      await this.waitUntilIdle();
    }
  }

  async fillField(label: Label, value: string) {
    const layer = await this.getTopLayer();
    const input = layer
      .getByRole('textbox', { name: this.getPattern(label) })
      .first();
    await input.fill(value);
    await input.blur();
  }

  async hasOpenSheet() {
    return (await this.page.locator(SHEET_SELECTOR).count()) > 0;
  }

  async syncNow() {
    await this.openRoute('/settings');
    await this.pressControls('sync:settings.syncNow');
  }

  async waitForText(label: Label) {
    const text = this.page.getByText(this.getPattern(label));
    await expect(text.filter({ visible: true }).first()).toBeVisible();
  }

  async waitForFirstSync() {
    await this.page.getByRole('tab').first().waitFor({ timeout: 120_000 });
    await this.page.getByRole('heading').first().waitFor();
    await expect(this.page.getByTestId('first-sync')).toBeHidden({
      timeout: 120_000,
    });
  }

  /** Waits until nothing is loading or animating, and the DOM has stopped changing. */
  async waitUntilIdle() {
    await this.page.waitForFunction(
      () =>
        ![...document.querySelectorAll('[aria-busy=true]')].some(
          (element) =>
            element.checkVisibility() &&
            !element.closest('[data-testid=first-sync], [aria-hidden=true]'),
        ),
    );
    const hasChanged = await this.page.evaluate(async (durationMs) => {
      let mutationCount = 0;
      const observer = new MutationObserver(() => mutationCount++);
      observer.observe(document.body, { childList: true, subtree: true });
      await new Promise((resolve) => setTimeout(resolve, durationMs));
      await new Promise(requestAnimationFrame);
      observer.disconnect();
      const isAnimating = document
        .getAnimations()
        .some(
          ({ playState, effect }) =>
            playState === 'running' &&
            effect?.getTiming().iterations !== Infinity,
        );
      return mutationCount > 0 || isAnimating;
    }, IDLE_DURATION_MS);
    if (hasChanged) {
      await this.waitUntilIdle();
    }
  }

  private async closeSheets() {
    const discardTitle = this.page.getByText(
      this.getPattern('common:ui.discardTitle'),
    );
    while (await this.hasOpenSheet()) {
      if (await discardTitle.isVisible()) {
        await this.pressControls('common:ui.discard');
      } else {
        await this.page.keyboard.press('Escape');
        await this.waitUntilIdle();
      }
    }
  }

  private getPattern(label: Label) {
    return typeof label === 'string'
      ? buildTextPattern(this.language, label)
      : label;
  }

  private async getTopLayer(): Promise<Locator> {
    return this.page.locator(
      (await this.hasOpenSheet()) ? SHEET_SELECTOR : 'body',
    );
  }
}
