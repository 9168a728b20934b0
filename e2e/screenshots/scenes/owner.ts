import { CASABLANCA } from '../../../apps/api/dev/demoData/stations/casablanca';
import { LYON } from '../../../apps/api/dev/demoData/stations/lyon';
import { RABAT } from '../../../apps/api/dev/demoData/stations/rabat';
import { signIn } from '../../browser/support/signIn';
import type { Label } from '../support/AppDriver';
import { getDetailRoute, getStepRoute } from '../support/demoRoutes';
import { buildScene, type Scene, type SceneGroup } from '../support/scene';

const PRODUCT_ROUTE = `/products/${RABAT.products[0]!.id}`;
const CUSTOMER_ROUTE = `/customers/${RABAT.customers[2]!.id}`;
const REPORT_ROUTE = '/reports?preset=lastMonth';

/** Switches to the station that uses every optional feature. */
function buildRabatScene(route: string, ...labels: Label[]): Scene {
  return async (app) => {
    await app.openRoute(route);
    if (!(await app.page.getByText(RABAT.name).first().isVisible())) {
      await app.openRoute('/');
      await app.pressControls('common:stationSwitcher.label', /Rabat Sud/);
      await app.openRoute(route);
    }
    await app.pressControls(...labels);
  };
}

/** These scenes save nothing, because every group shares the demo organisation. */
export const ownerGroup: SceneGroup = {
  name: 'owner',
  async setUp(app) {
    await signIn(app.page, 'Owner');
    await app.waitForFirstSync();
  },
  scenes: {
    home: buildScene('/'),
    'home-station-switcher': buildScene('/', 'common:stationSwitcher.label'),
    more: buildScene('/more'),

    'wizard-sales': buildScene(getStepRoute(CASABLANCA, 'sales')),
    'wizard-stock': async (app) => {
      await buildScene(getStepRoute(CASABLANCA, 'stock'))(app);
      await app.fillField('balance:stock.countLabel', '17215');
    },
    'wizard-stock-errors': buildScene(
      getStepRoute(CASABLANCA, 'stock'),
      'common:actions.save',
    ),
    'wizard-expenses': buildScene(getStepRoute(CASABLANCA, 'expenses')),
    'wizard-review': buildScene(getStepRoute(CASABLANCA, 'review')),
    'wizard-denominations': buildScene(
      getStepRoute(CASABLANCA, 'review'),
      'cash:denominations.open',
    ),
    'wizard-closed': buildScene(getStepRoute(CASABLANCA, 'review', 2)),
    'wizard-future-date': buildScene(getStepRoute(CASABLANCA, 'sales', -2)),
    'wizard-meters': buildScene(getStepRoute(LYON, 'sales')),
    'wizard-dips': async (app) => {
      await buildScene(getStepRoute(LYON, 'stock'))(app);
      await app.fillField('balance:dips.heightLabel', '119');
    },
    'wizard-shift-choice': buildScene(getStepRoute(RABAT, 'sales')),
    'wizard-shift-member': buildScene(
      getStepRoute(RABAT, 'sales'),
      'balance:shifts.openForMember',
    ),
    'wizard-shift-picker': buildScene(
      getStepRoute(RABAT, 'sales'),
      'balance:shifts.continueWithout',
      'balance:shifts.none',
    ),

    history: buildScene('/history'),
    'history-period': buildScene('/history', 'common:dateRange.label'),
    'history-custom-period': buildScene(
      '/history',
      'common:dateRange.label',
      'common:dateRange.custom',
    ),
    'history-approval': buildScene('/history', 'history:approval.chip'),
    'history-detail': buildScene(getDetailRoute(RABAT, 2)),
    'history-reopen': buildScene(
      getDetailRoute(CASABLANCA, 3),
      'history:actions.reopen',
    ),
    'history-sale-lines': buildScene(
      getDetailRoute(RABAT, 2),
      'history:sales.showLines',
    ),
    'history-stock-movements': buildScene(
      getDetailRoute(RABAT, 2),
      'history:stock.showMovements',
    ),
    'history-no-match': buildScene(
      '/history',
      'history:filter.statusLabel',
      'history:statuses.reopened',
    ),

    products: buildScene('/products'),
    'products-form': buildScene('/products?action=add'),
    'products-receipt': buildScene('/products', 'products:receipt.title'),
    'products-copy': buildScene(
      '/products',
      'products:copy.title',
      'products:copy.source',
      /Lyon Est/,
    ),
    'products-no-match': buildScene('/products', 'products:filters.archived'),
    'products-detail': buildScene(PRODUCT_ROUTE),
    'products-edit': buildScene(PRODUCT_ROUTE, 'common:actions.edit'),
    'products-prices': buildScene(PRODUCT_ROUTE, 'products:prices.title'),
    'products-cost': buildScene(PRODUCT_ROUTE, 'products:cost.title'),
    'products-archive': buildScene(PRODUCT_ROUTE, 'products:archive.action'),

    expenses: buildScene('/expenses'),
    'expenses-form-errors': buildScene(
      '/expenses',
      'expenses:add',
      'common:actions.save',
    ),
    'expenses-read-only': buildScene('/expenses', /Pump filter change/),

    reports: buildScene(REPORT_ROUTE),
    'reports-days': buildScene(REPORT_ROUTE, /^Diesel/),
    'reports-export': buildScene(REPORT_ROUTE, 'reports:export.action'),
    'reports-empty': buildScene(
      '/reports?fromDate=2020-01-01&toDate=2020-01-31',
    ),

    stations: buildScene('/stations'),
    'stations-edit': buildScene('/stations', 'stations:card.editLabel'),
    'stations-archive': buildScene(
      '/stations',
      'stations:card.editLabel',
      'stations:archive.action',
    ),
    teams: buildScene('/teams'),
    'teams-member': buildScene('/teams', /Youssef Idrissi/),
    'teams-remove-member': buildScene(
      '/teams',
      /Youssef Idrissi/,
      'teams:remove.action',
    ),
    'teams-invite': buildScene('/teams', 'teams:invites.add'),
    'teams-team': async (app) => {
      await app.openRoute('/teams');
      // A phone shows one section at a time.
      if (await app.page.getByRole('radiogroup').isVisible()) {
        await app.pressControls('teams:sections.teams');
      }
      await app.pressControls('teams:teams.add');
    },
    settings: buildScene('/settings'),
    'settings-name': buildScene('/settings', /Amina Benali/),
    'delete-account': buildScene('/delete-account'),
    'transfer-ownership': buildScene(
      '/delete-account',
      'account:transfer.action',
    ),
    'delete-organisation': buildScene(
      '/delete-account',
      'account:deleteOrganisation.action',
    ),

    fuel: buildRabatScene('/fuel'),
    'fuel-nozzle': buildRabatScene('/fuel', 'fuel:nozzles.add'),
    'fuel-tank': buildRabatScene('/fuel', 'fuel:tanks.lastDip'),
    'fuel-chart': buildRabatScene('/fuel', 'fuel:tanks.add', 'fuel:chart.add'),
    customers: buildRabatScene('/customers'),
    'customers-form': buildScene(CUSTOMER_ROUTE, 'customers:edit'),
    'customers-detail': buildScene(CUSTOMER_ROUTE),
    'customers-payment': buildScene(CUSTOMER_ROUTE, 'customers:payment.record'),
    'customers-statement': buildScene(
      CUSTOMER_ROUTE,
      'customers:statement.title',
    ),
  },
};
