import { createId } from '@forecount/domain';

import { createServerUser } from '../../browser/support/serverUser';
import { signInAsUniqueUser } from '../../browser/support/signIn';
import type { AppDriver, Label } from '../support/AppDriver';
import { buildScene, type Scene, type SceneGroup } from '../support/scene';
import { buildLongName, StressRecords } from '../support/StressRecords';

let owner: Awaited<ReturnType<typeof createServerUser>>;
let records: StressRecords;

function buildStepScene(stepName: string, ...labels: Label[]): Scene {
  return async (app) => {
    // Leaving the wizard resets its selected shift.
    await app.openRoute('/settings');
    await app.openRoute(
      `/balance/${records.stationId}/${records.today}/${stepName}`,
    );
    await app.pressControls(...labels);
  };
}

function getDetailRoute(date: string) {
  return `/history/${records.stationId}/${date}`;
}

async function saveExpense(app: AppDriver) {
  await app.pressControls('expenses:add');
  await app.fillField('expenses:fields.amount', '2500000000');
  await app.pressControls('common:actions.save');
}

/** An organisation with 80-character names and ten-digit XOF amounts. */
export const stressGroup: SceneGroup = {
  name: 'stress',
  async setUp(app) {
    owner = await createServerUser({
      name: buildLongName('Mame Diarra Ndiaye'),
      organisationName: buildLongName('Réseau'),
    });
    records = new StressRecords();
    const { today, yesterday } = records;
    await owner.saveEdits([
      ...records.buildSetup(),
      ...records.buildDraft(yesterday, '3456789'),
      records.buildClose(yesterday),
      ...records.buildDraft(today, '5678901'),
      records.buildShift(today, owner.userId, null),
    ]);
    // An expense on the closed day becomes a late entry.
    await owner.pushEdits([records.buildExpense(yesterday)]);
    await signInAsUniqueUser(app.page, owner.subject);
    await app.waitForFirstSync();
  },
  scenes: {
    home: buildScene('/'),
    'wizard-shift': buildStepScene('sales'),
    'wizard-sales': buildStepScene(
      'sales',
      'balance:shifts.name',
      'balance:shifts.none',
    ),
    'wizard-credit-customer': buildStepScene(
      'sales',
      'balance:shifts.name',
      'balance:shifts.none',
      /^Transports/,
    ),
    'wizard-stock': buildStepScene('stock'),
    'wizard-expenses': buildStepScene('expenses'),
    'wizard-cash-movement': buildStepScene(
      'expenses',
      'common:cashMovementTypes.bank_deposit',
    ),
    'wizard-handover': buildStepScene('expenses', 'balance:shifts.handOver'),
    'wizard-review': buildStepScene('review'),
    history: buildScene('/history'),
    'history-start-day': buildScene('/history', 'history:start.earlierDay'),
    'history-detail': buildScene(() => getDetailRoute(records.yesterday)),
    'history-discard-draft': buildScene(
      () => getDetailRoute(records.today),
      'history:actions.discard',
    ),
    products: buildScene('/products'),
    'products-detail': buildScene(() => `/products/${records.goodsId}`),
    expenses: buildScene('/expenses'),
    'expenses-photo': async (app) => {
      await buildScene('/expenses', 'expenses:add')(app);
      const fileChooser = app.page.waitForEvent('filechooser');
      const buffer = await app.page.screenshot();
      await Promise.all([
        app.pressControls('photos:choosePhoto'),
        fileChooser.then((chooser) =>
          chooser.setFiles({
            name: 'receipt.png',
            mimeType: 'image/png',
            buffer,
          }),
        ),
      ]);
      await app.pressControls('photos:view');
    },
    fuel: buildScene('/fuel'),
    customers: buildScene('/customers'),
    'customers-detail': buildScene(() => `/customers/${records.customerId}`),
    'customers-statement': buildScene(
      () => `/customers/${records.customerId}`,
      'customers:statement.title',
    ),
    'customers-unassigned': buildScene(
      () => `/customers/unassigned/${records.stationId}`,
    ),
    reports: buildScene('/reports?preset=last7Days'),
    'reports-missing-cost': buildScene(
      '/reports?preset=last7Days',
      'reports:margin.enterCostOf',
    ),
    stations: buildScene('/stations'),
    teams: buildScene('/teams'),
    'teams-invite-code': buildScene(
      '/teams',
      'teams:invites.add',
      'teams:invites.create',
    ),
    'late-entries': buildScene('/late-entries'),
    'late-entries-apply': buildScene(
      '/late-entries',
      'sync:late.reopenAndApply',
    ),
    'sync-offline': async (app) => {
      await app.openRoute('/expenses');
      await app.page.context().setOffline(true);
      await saveExpense(app);
      await app.waitForText('common:syncStatus.offline');
    },
    'sync-notice': async (app) => {
      const recordId = createId();
      await owner.pushEdits([
        records.buildExpense(records.today, 1_200_000_000, recordId),
        records.buildExpense(records.today, 2_100_000_000, recordId),
      ]);
      await app.syncNow();
      await app.openRoute('/');
      await app.waitForText('sync:notices.conflict');
    },
    'sync-failed-entry': async (app) => {
      // The server rejects an amount in another currency than the station's.
      await app.page.route('**/sync/push?*', (route) =>
        route.continue({
          postData: route.request().postData()?.replace('XOF', 'EUR'),
        }),
      );
      await app.openRoute('/expenses');
      await saveExpense(app);
      await app.syncNow();
      await app.waitForText('sync:failed.title');
    },
  },
};
