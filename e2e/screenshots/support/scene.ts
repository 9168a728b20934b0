import type { AppDriver, Label } from './AppDriver';

/** Brings the app into one state. It must not rely on the scene before it. */
export type Scene = (app: AppDriver) => Promise<void>;

/** Scenes that share one page and one sign-in. */
export interface SceneGroup {
  name: string;
  setUp: (app: AppDriver) => Promise<void>;
  scenes: Record<string, Scene>;
}

/** Builds a scene that opens a route and presses controls. A function defers a route that setUp decides. */
export function buildScene(
  route: string | (() => string),
  ...labels: Label[]
): Scene {
  return async (app) => {
    await app.openRoute(typeof route === 'string' ? route : route());
    await app.pressControls(...labels);
  };
}
