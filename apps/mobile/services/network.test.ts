import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';

import { startNativeRequest } from '@/test/nativeFetchModule';

import { createNativeNetwork } from './network';

const getCurrentState = jest.mocked(NativeModules.RNCNetInfo.getCurrentState);

async function subscribeToNetwork(isConnected: boolean | null) {
  jest.useFakeTimers();
  getCurrentState.mockResolvedValue({ isConnected });
  const listener = jest.fn();
  createNativeNetwork().subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
  return listener;
}

it.each([
  [true, true],
  [null, true],
  [false, false],
])('reports isConnected %s as %s', async (isConnected, expected) => {
  expect(await subscribeToNetwork(isConnected)).toHaveBeenLastCalledWith(
    expected,
  );
});

it('reports a change', async () => {
  const listener = await subscribeToNetwork(true);

  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
    isConnected: false,
  });

  expect(listener).toHaveBeenLastCalledWith(false);
});

it('reports a reconnection that happened in the background', async () => {
  const listener = await subscribeToNetwork(false);
  getCurrentState.mockResolvedValue({ isConnected: true });

  jest.mocked(AppState).addEventListener.mock.lastCall?.[1]('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(listener).toHaveBeenLastCalledWith(true);
});

it('sends no request', async () => {
  await subscribeToNetwork(true);

  await jest.advanceTimersByTimeAsync(120_000);

  expect(startNativeRequest).not.toHaveBeenCalled();
});
