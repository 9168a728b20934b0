import { fontAssets } from '@forecount/ui';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { loadAsync as loadFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { CrashBoundary } from '@/features/recovery/components/CrashBoundary';
import { LocaleProvider } from '@/i18n/LocaleProvider';
import { AppearanceProvider } from '@/preferences/AppearanceProvider';
import { loadPreferences } from '@/preferences/usePreferences';
import { useServices } from '@/services/ServicesContext';
import { SessionManager } from '@/session/SessionManager';
import { usePendingWipes } from '@/session/usePendingWipes';
import { SessionManagerContext, useSessionState } from '@/session/useSession';

export function RootLayout(): ReactNode {
  const services = useServices();
  const [sessionManager] = useState(() => new SessionManager(services));
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    // Each has a usable default: system fonts, device settings, signed out.
    void Promise.allSettled([
      loadFonts(fontAssets),
      loadPreferences(),
      sessionManager.restoreSession(),
    ]).then(() => {
      setIsReady(true);
      SplashScreen.hide();
    });
  }, [sessionManager]);

  if (!isReady) {
    return null;
  }
  const { queryClient, persistOptions } = sessionManager.queryCache;
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <LocaleProvider>
          <AppearanceProvider>
            <PersistQueryClientProvider
              client={queryClient}
              persistOptions={persistOptions}
            >
              <SessionManagerContext value={sessionManager}>
                <CrashBoundary crashReporter={services.crashReporter}>
                  <RootStack />
                </CrashBoundary>
              </SessionManagerContext>
            </PersistQueryClientProvider>
          </AppearanceProvider>
        </LocaleProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function RootStack(): ReactNode {
  const isSignedIn = useSessionState((state) => state.apiClient !== null);
  usePendingWipes();

  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={isSignedIn} redirectTo="sign-in">
        <Stack.Screen name="(signed-in)" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn} redirectTo="(signed-in)">
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}
