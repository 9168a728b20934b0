import { NativeModules } from 'react-native';

import { setNativeAppearance } from './systemAppearance';

const setColorScheme = jest.fn();
NativeModules.Appearance = {
  setColorScheme,
  getColorScheme: () => 'light',
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

it.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'auto'],
] as const)('sets %s as the colour scheme %s', (appearance, expected) => {
  setNativeAppearance(appearance);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
