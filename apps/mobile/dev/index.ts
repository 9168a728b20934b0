import '@expo/metro-runtime';
import '@/polyfills';

import { registerRootComponent } from 'expo';

import { createRoot } from '@/createRoot';

import { createDevServices } from './devServices';
import { createMemoryRoot } from './memoryMode/createMemoryRoot';

const services = createDevServices();
const usesMemoryServer = process.env.EXPO_PUBLIC_DEV_SERVER === 'memory';

registerRootComponent(
  usesMemoryServer ? createMemoryRoot(services) : createRoot(services),
);
