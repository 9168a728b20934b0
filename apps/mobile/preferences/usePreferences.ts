import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { Language } from '@/i18n/languages';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type AppearancePreference = (typeof APPEARANCES)[number];

interface Preferences {
  /** Null follows the device's language. */
  language: Language | null;
  appearance: AppearancePreference;
  stationIdByWorkspaceId: Record<string, string>;
}

/** Settings of this device. */
export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({
      language: null,
      appearance: 'system',
      stationIdByWorkspaceId: {},
    }),
    {
      name: 'preferences',
      storage: createJSONStorage(() => AsyncStorage),
      // The app awaits loadPreferences behind the splash screen.
      skipHydration: true,
    },
  ),
);

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferences.setState(changes);
}

export async function loadPreferences(): Promise<void> {
  await usePreferences.persist.rehydrate();
}
