import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType, ReactNode } from 'react';

import type { DeviceServices } from '@/services/deviceServices';
import { ServicesContext } from '@/services/ServicesContext';

const routes = require.context('./app');

export function createRoot(services: DeviceServices): ComponentType {
  // The root layout hides it once the fonts and the session are loaded.
  void SplashScreen.preventAutoHideAsync();

  return function Root(): ReactNode {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  };
}
