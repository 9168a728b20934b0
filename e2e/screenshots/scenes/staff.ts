import { CASABLANCA } from '../../../apps/api/dev/demoData/stations/casablanca';
import { signIn } from '../../browser/support/signIn';
import { getStepRoute } from '../support/demoRoutes';
import { buildScene, type SceneGroup } from '../support/scene';

export const managerGroup: SceneGroup = {
  name: 'manager',
  async setUp(app) {
    await signIn(app.page, 'Manager');
    await app.waitForFirstSync();
  },
  scenes: {
    home: buildScene('/'),
    'teams-read-only': buildScene('/teams', /Amina Benali/),
  },
};

export const clerkGroup: SceneGroup = {
  name: 'clerk',
  async setUp(app) {
    await signIn(app.page, 'Clerk');
    await app.waitForFirstSync();
  },
  scenes: {
    home: buildScene('/'),
    history: buildScene('/history'),
    'wizard-review': buildScene(getStepRoute(CASABLANCA, 'review')),
    'products-detail': buildScene(`/products/${CASABLANCA.products[2]!.id}`),
    'no-permission': buildScene('/reports'),
  },
};
