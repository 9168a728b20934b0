import '@expo/metro-runtime';
import '@/polyfills';

import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';

import { createRoot } from '@/createRoot';

import { createDevServices } from './devServices';
import { createMemoryRoot } from './memoryMode/createMemoryRoot';

// A device detaches covered tabs by default. In a browser they would stay
// reachable by keyboard and screen reader.
enableScreens();

const services = createDevServices();
const usesMemoryServer = process.env.EXPO_PUBLIC_DEV_SERVER === 'memory';

registerRootComponent(
  usesMemoryServer ? createMemoryRoot(services) : createRoot(services),
);
