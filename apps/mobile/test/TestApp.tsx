import { act, screen } from '@testing-library/react-native';
import { type Href, router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import path from 'node:path';
import type { ReactElement } from 'react';
import { Dimensions } from 'react-native';

import { MemoryServer } from '@/dev/memoryServer';
import { ServicesContext } from '@/services/ServicesContext';

import { TestDevice } from './TestDevice';

const WINDOW_SIZES = {
  phone: { width: 390, height: 844 },
  tabletPortrait: { width: 834, height: 1194 },
  tablet: { width: 1194, height: 834 },
};
export type WindowName = keyof typeof WINDOW_SIZES;

const PULL_INTERVAL_MS = 30_000;
const IDLE_STEP_MS = 20;
const IDLE_STEP_COUNT = 3;

/** The whole app on one device, with its own in-memory server. Timers are fake. */
export class TestApp {
  readonly server = new MemoryServer();
  readonly device = new TestDevice(this.server.fetch);
  /** Routes that only a test has, by path below app/. */
  readonly extraRoutes: Record<string, () => ReactElement | null> = {};
  private view: Awaited<ReturnType<typeof renderRouter>> | undefined;

  async launch(route = '/') {
    this.view = await renderRouter(
      {
        appDir: path.resolve(__dirname, '../app'),
        overrides: this.extraRoutes,
      },
      {
        initialUrl: route,
        wrapper: ({ children }) => (
          <ServicesContext value={this.device.services}>
            {children}
          </ServicesContext>
        ),
      },
    );
    await this.waitUntilIdle();
  }

  /** Closes and opens the app. Its storage and databases stay. */
  async restart(route = '/') {
    await screen.unmount();
    await this.waitUntilIdle();
    await this.launch(route);
  }

  getPathname() {
    return this.view?.getPathname();
  }

  async navigate(href: Href) {
    await act(() => router.navigate(href));
    await this.waitUntilIdle();
  }

  async resizeWindow(windowName: WindowName) {
    const size = { ...WINDOW_SIZES[windowName], scale: 2, fontScale: 1 };
    await act(() => Dimensions.set({ window: size, screen: size }));
  }

  async setOnline(isOnline: boolean) {
    await act(() => this.device.setOnline(isOnline));
    await this.waitUntilIdle();
  }

  async advanceTime(durationMs: number) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs));
  }

  /** Advances to the next periodic sync round and lets it finish. */
  async waitForSync() {
    await this.advanceTime(PULL_INTERVAL_MS);
    await this.waitUntilIdle();
  }

  /** Resolves when the app has stopped sending requests and SQL statements. */
  async waitUntilIdle() {
    const getOperationCount = () =>
      this.device.requestCount + this.device.statementCount;
    let idleStepCount = 0;
    while (idleStepCount < IDLE_STEP_COUNT) {
      const previousCount = getOperationCount();
      await this.advanceTime(IDLE_STEP_MS);
      idleStepCount =
        getOperationCount() === previousCount ? idleStepCount + 1 : 0;
    }
  }
}
