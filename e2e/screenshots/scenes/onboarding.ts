import { createServerUser } from '../../browser/support/serverUser';
import { signInAsUniqueUser } from '../../browser/support/signIn';
import { buildScene, type SceneGroup } from '../support/scene';

export const signedOutGroup: SceneGroup = {
  name: 'signed-out',
  async setUp(app) {
    await app.page.goto('/');
    await app.waitForText('auth:signIn.title');
  },
  scenes: {
    'sign-in': buildScene('/sign-in'),
    'sign-in-error': async (app) => {
      await app.page.route('**/auth/session', (route) => route.abort());
      await buildScene('/sign-in', /^Owner$/)(app);
      await app.waitForText('auth:signIn.failed');
    },
    'not-found': buildScene('/unknown'),
  },
};

export const newUserGroup: SceneGroup = {
  name: 'new-user',
  async setUp(app) {
    await signInAsUniqueUser(app.page);
    await app.waitForText('auth:createOrganisation.title');
  },
  scenes: {
    'create-organisation': buildScene('/create-organisation'),
    'delete-account': buildScene(
      '/delete-account',
      'account:deleteAccount.action',
    ),
    'invite-incomplete-code': buildScene('/invite', 'common:actions.continue'),
    'invite-preview': async (app) => {
      const owner = await createServerUser();
      await app.openRoute(
        `/invite?code=${await owner.createInvite('owner', [])}`,
      );
      await app.waitForText('auth:invite.accept');
    },
  },
};

export const firstDownloadGroup: SceneGroup = {
  name: 'first-download',
  async setUp(app) {
    const { subject } = await createServerUser();
    // The request is never answered, so the download stays in progress.
    await app.page.context().route('**/sync/pull?*', () => {});
    await signInAsUniqueUser(app.page, subject);
  },
  scenes: {
    progress: (app) => app.waitForText('sync:download.first'),
    offline: async (app) => {
      await app.waitForText('sync:download.first');
      await app.page.context().setOffline(true);
      await app.waitForText('common:states.firstSync.title');
    },
  },
};
