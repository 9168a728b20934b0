import { expect, test } from '@playwright/test';

import { signIn } from '../browser/support/signIn';
import { AppDriver } from '../screenshots/support/AppDriver';

type ModuleFactory = (...args: unknown[]) => void;
type DefineModule = (factory: ModuleFactory, ...args: unknown[]) => void;

declare global {
  var evaluatedFactories: ModuleFactory[];
}

/** Runs in the page. Wraps __d, through which a Metro bundle defines each module. */
function recordEvaluatedFactories() {
  let defineModule: DefineModule;
  const defineRecordedModule: DefineModule = (factory, ...args) =>
    defineModule(
      (...factoryArgs) => {
        globalThis.evaluatedFactories.push(factory);
        factory(...factoryArgs);
      },
      ...args,
    );
  globalThis.evaluatedFactories = [];
  Object.defineProperty(globalThis, '__d', {
    get: () => defineRecordedModule,
    set(value) {
      defineModule = value;
    },
  });
}

test('counts the modules evaluated before the first figures of Home', async ({
  page,
}) => {
  const figure = page.getByText('Sales − expenses');
  await signIn(page, 'Owner');
  await new AppDriver(page, 'en').waitForFirstSync();
  await expect(figure).toBeVisible();
  // A request that never returns keeps the sync's modules out of the count.
  await page.route('**/sync/**', () => {});
  await page.addInitScript(recordEvaluatedFactories);

  await page.reload();
  await expect(figure).toBeVisible();

  const sourceLengths = await page.evaluate(() =>
    globalThis.evaluatedFactories.map((factory) => String(factory).length),
  );
  const totalLength = sourceLengths.reduce((sum, length) => sum + length, 0);
  console.table({
    'Evaluated modules': sourceLengths.length,
    'Their minified source, kB': Math.round(totalLength / 1000),
  });
});
