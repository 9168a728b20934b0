import './polyfills';

import { registerRootComponent } from 'expo';

import { createRoot } from './createRoot';
import { createNativeServices } from './services/nativeServices';

const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiBaseUrl) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built');
}

registerRootComponent(createRoot(createNativeServices(apiBaseUrl)));
