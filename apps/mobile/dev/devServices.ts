import { Platform } from 'react-native';

import type { DeviceServices } from '@/services/deviceServices';

import { getDevApiBaseUrl } from './apiBaseUrl';
import { createBrowserServices } from './browser/browserServices';
import { addPreviewStyles } from './browser/previewStyles';
import { TestLoginButtons } from './TestLoginButtons';

export function createDevServices(): DeviceServices {
  const apiBaseUrl = getDevApiBaseUrl();
  if (Platform.OS === 'web') {
    addPreviewStyles();
    return createBrowserServices(apiBaseUrl);
  }
  // Native modules throw when a browser imports them, so this import is lazy.
  const { createNativeServices } =
    require('@/services/nativeServices') as typeof import('@/services/nativeServices');
  return {
    ...createNativeServices(apiBaseUrl),
    SignInButtons: TestLoginButtons,
  };
}
