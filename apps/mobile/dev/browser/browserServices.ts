import { nativeDatabase } from '@/services/database';
import type { DeviceServices } from '@/services/deviceServices';
import type { NetworkService } from '@/services/network';
import type { SecureStorageService } from '@/services/secureStorage';

import { TestLoginButtons } from '../TestLoginButtons';
import { BrowserDatePicker } from './BrowserDatePicker';
import {
  browserFilePicker,
  browserPrinting,
  browserSharing,
} from './browserFiles';
import { openBrowserPhotoFiles } from './browserPhotoFiles';
import { browserPhotoPicker } from './browserPhotoPicker';

const browserSecureStorage: SecureStorageService = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
};

const browserNetwork: NetworkService = {
  subscribe(listener) {
    const notifyListener = (): void => listener(navigator.onLine);
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyListener);
    notifyListener();
    return () => {
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyListener);
    };
  },
};

export function createBrowserServices(apiBaseUrl: string): DeviceServices {
  return {
    apiBaseUrl,
    privacyPolicyUrl: process.env.EXPO_PUBLIC_PRIVACY_POLICY_URL,
    fetch: fetch.bind(window),
    backButton: { interceptPresses: () => () => {} },
    crashReporter: {
      reportError: console.error,
      reportSyncFailure: console.info,
      interceptFatalErrors: () => () => {},
    },
    database: nativeDatabase,
    filePicker: browserFilePicker,
    haptics: { notifySuccess: () => {}, notifyError: () => {} },
    network: browserNetwork,
    openPhotoFiles: openBrowserPhotoFiles,
    photoPicker: browserPhotoPicker,
    printing: browserPrinting,
    secureStorage: browserSecureStorage,
    setSystemAppearance: () => {},
    sharing: browserSharing,
    DatePicker: BrowserDatePicker,
    SignInButtons: TestLoginButtons,
  };
}
