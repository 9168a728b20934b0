import { nativeModules } from '@/test/nativeModules';

import { nativeSecureStorage } from './secureStorage';

const { ExpoSecureStore: secureStore } = nativeModules;
const options = {
  keychainAccessible: secureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

it('stores an item that no backup moves to another device', async () => {
  await nativeSecureStorage.setItem('sessionToken', 'token');

  expect(secureStore.setValueWithKeyAsync).toHaveBeenCalledWith(
    'token',
    'sessionToken',
    options,
  );
});

it.each(['token', null])('returns the stored value %s', async (value) => {
  secureStore.getValueWithKeyAsync.mockResolvedValue(value);

  expect(await nativeSecureStorage.getItem('sessionToken')).toBe(value);
});

it('removes an item with the options that stored it', async () => {
  await nativeSecureStorage.removeItem('sessionToken');

  expect(secureStore.deleteValueWithKeyAsync).toHaveBeenCalledWith(
    'sessionToken',
    options,
  );
});
