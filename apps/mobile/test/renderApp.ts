import type { Entity, RecordEdit, Role } from '@forecount/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ReactElement } from 'react';

import { requestTestCredential } from '@/dev/TestLoginButtons';
import { TEST_LOGINS, type TestLoginName } from '@/dev/testLogins';
import type { Language } from '@/i18n/languages';
import {
  updatePreferences,
  usePreferences,
} from '@/preferences/usePreferences';
import { SessionManager } from '@/session/SessionManager';

import { TestApp, type WindowName } from './TestApp';

/** The business date on which every app test starts: a Saturday. */
export const TODAY = '2027-01-09';

/** A TestApp whose server has one organisation with an owner, a manager and a clerk. */
export class SeededTestApp extends TestApp {
  readonly users = {
    owner: this.server.createUser(TEST_LOGINS.owner),
    manager: this.server.createUser(TEST_LOGINS.manager),
    clerk: this.server.createUser(TEST_LOGINS.clerk),
  };
  readonly organisationId = this.server.createOrganisation(
    this.users.owner.id,
    'Atlas Stations',
  ).organisation.id;

  /** Saves edits on the server, as role would from another device. */
  pushEdits(edits: RecordEdit[], role: Role = 'owner') {
    return this.server.pushEdits(
      this.organisationId,
      this.users[role].id,
      edits,
    );
  }

  listServerRecords<E extends Entity>(entity: E) {
    return this.server.listRecords(this.organisationId, entity);
  }
}

export interface RenderAppOptions {
  /** Null starts signed out. */
  login?: TestLoginName | null;
  /** Opens as its own screen in the organisation, to test a component or hook alone. */
  component?: () => ReactElement | null;
  route?: string;
  window?: WindowName;
  language?: Language;
  /** Pushed by the owner before the app starts. */
  edits?: RecordEdit[];
  /** The stations of the manager and the clerk. Defaults to all in edits. */
  stationIds?: string[];
  now?: string;
  /** Runs after edits are pushed: seed as another role, or replace a service. */
  beforeLaunch?: (app: SeededTestApp) => unknown;
}

/** Renders the real app, signed in and synced. */
export async function renderApp({
  login = 'owner',
  component,
  route = component ? '/test-component' : '/',
  window = 'tablet',
  language = 'en',
  edits = [],
  stationIds = edits
    .filter((edit) => edit.entity === 'station')
    .map((edit) => edit.recordId),
  now = `${TODAY}T12:00:00Z`,
  beforeLaunch,
}: RenderAppOptions = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  await AsyncStorage.clear();
  updatePreferences({ ...usePreferences.getInitialState(), language });

  const app = new SeededTestApp();
  if (component) {
    app.extraRoutes['(signed-in)/(workspace)/test-component'] = component;
  }
  await app.pushEdits(edits);
  for (const role of ['manager', 'clerk'] as const) {
    app.server.addMember(app.organisationId, app.users[role].id, {
      role,
      stationIds,
    });
  }
  await beforeLaunch?.(app);
  if (login) {
    const { services } = app.device;
    const credential = await requestTestCredential(
      services,
      TEST_LOGINS[login],
    );
    await new SessionManager(services).signIn(credential);
  }

  await app.resizeWindow(window);
  await app.launch(route);
  return app;
}
