import '@expo/metro-runtime';
import '@/polyfills';

import { registerRootComponent } from 'expo';

import { createRoot } from '@/createRoot';

import { createDevServices } from './devServices';

registerRootComponent(createRoot(createDevServices()));
