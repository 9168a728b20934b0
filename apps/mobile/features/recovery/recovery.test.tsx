import { act, screen } from '@testing-library/react-native';
import type { Href } from 'expo-router';

import { renderApp } from '@/test/renderApp';
import { pressButton } from '@/test/userActions';

const renderError = new Error('render failed');

function CrashingScreen(): never {
  throw renderError;
}

async function renderCrashedApp() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await renderApp({ component: CrashingScreen, route: '/' });
  await app.navigate('/test-component' as Href);
  return app;
}

afterEach(() => jest.restoreAllMocks());

it('reports a render error', async () => {
  const app = await renderCrashedApp();

  expect(app.device.services.crashReporter.reportError).toHaveBeenCalledWith(
    renderError,
  );
});

it('returns to Home from the recovery screen', async () => {
  const app = await renderCrashedApp();

  await pressButton('Restart Forecount');
  await app.waitUntilIdle();

  expect(screen.getByText('No station yet')).toBeOnTheScreen();
});

it('shows the recovery screen after an uncaught error', async () => {
  const app = await renderApp();
  const [listener] = jest.mocked(
    app.device.services.crashReporter.interceptFatalErrors,
  ).mock.lastCall!;

  await act(() => listener(new Error('handler failed')));

  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});
