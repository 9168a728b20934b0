import { createId } from '@forecount/domain';
import { buildStation } from '@forecount/domain/test/stationFixture';

import { createServerUser } from '../../browser/support/serverUser';
import { signInAsUniqueUser } from '../../browser/support/signIn';
import { buildScene, type Scene, type SceneGroup } from '../support/scene';

let owner: Awaited<ReturnType<typeof createServerUser>>;

/** Adds the organisation's first station, unless an earlier scene did. */
function buildStationScene(route: string): Scene {
  return async (app) => {
    if ((await owner.listRecords('station')).length === 0) {
      await owner.saveEdits([
        buildStation({ enabledFeatures: ['credit_customers'] }, createId()),
      ]);
      await app.syncNow();
    }
    await app.openRoute(route);
  };
}

export const emptyGroup: SceneGroup = {
  name: 'empty',
  async setUp(app) {
    owner = await createServerUser();
    await signInAsUniqueUser(app.page, owner.subject);
    await app.waitForFirstSync();
  },
  scenes: {
    'home-no-station': buildScene('/'),
    stations: buildScene('/stations'),
    'stations-form': buildScene('/stations', 'stations:add'),
    'stations-currency': buildScene(
      '/stations',
      'stations:add',
      'stations:form.currency',
    ),
    'late-entries': buildScene('/late-entries'),
    'teams-load-error': async (app) => {
      await app.page.route(/\/(memberships|invites)\?/, (route) =>
        route.abort(),
      );
      await app.openRoute('/teams');
      await app.waitForText('common:states.loadFailed.title');
    },
    home: buildStationScene('/'),
    history: buildStationScene('/history'),
    products: buildStationScene('/products'),
    expenses: buildStationScene('/expenses'),
    fuel: buildStationScene('/fuel'),
    customers: buildStationScene('/customers'),
    recovery: async (app) => {
      // A null member makes the list throw while it renders.
      await app.page.route('**/memberships?*', (route) =>
        route.fulfill({ json: { members: [null] } }),
      );
      await app.openRoute('/teams');
      await app.waitForText('common:states.crashed.title');
    },
  },
};
