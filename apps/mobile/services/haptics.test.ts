import { createNativeError, nativeModules } from '@/test/nativeModules';

import { nativeHaptics } from './haptics';

const { notificationAsync } = nativeModules.ExpoHaptics;

it.each([
  ['notifySuccess', 'success'],
  ['notifyError', 'error'],
] as const)('%s plays %s and ignores a failure', (method, type) => {
  notificationAsync.mockRejectedValue(createNativeError('ERR_UNAVAILABLE'));

  nativeHaptics[method]();

  expect(notificationAsync).toHaveBeenCalledWith(type);
});
