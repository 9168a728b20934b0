// Replaces only the Swift and Kotlin side, so the libraries' JavaScript runs.
// Import it before the service under test.
import { NativeModules } from 'react-native';

export const androidDialogModule = { open: jest.fn(), dismiss: jest.fn() };

export const shareModules = {
  ActionSheetManager: { showShareActionSheetWithOptions: jest.fn() },
  ShareModule: { share: jest.fn() },
};

export const nativeModules = {
  ExpoAppleAuthentication: { requestAsync: jest.fn() },
  ExpoDocumentPicker: { getDocumentAsync: jest.fn() },
  ExpoHaptics: { notificationAsync: jest.fn() },
  ExpoPrint: { printToFileAsync: jest.fn() },
  ExpoSecureStore: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getValueWithKeyAsync: jest.fn(),
    setValueWithKeyAsync: jest.fn(),
    deleteValueWithKeyAsync: jest.fn(),
  },
  ExpoSharing: { shareAsync: jest.fn() },
  NitroGoogleSignin: {
    configure: jest.fn(),
    checkPlayServices: jest.fn(),
    presentExplicitSignIn: jest.fn(),
    signOut: jest.fn(),
  },
};

Object.assign(globalThis.expo.modules, nativeModules);
Object.assign(NativeModules, {
  ...shareModules,
  RNCDatePicker: androidDialogModule,
  RNCTimePicker: androidDialogModule,
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});

beforeEach(() => {
  [...Object.values({ ...nativeModules, ...shareModules }), androidDialogModule]
    .flatMap((nativeModule) => Object.values(nativeModule))
    .filter(jest.isMockFunction)
    .forEach((mockFunction) => mockFunction.mockReset());
});

export function createNativeError(code: string) {
  return Object.assign(new Error(`native call failed with ${code}`), { code });
}
