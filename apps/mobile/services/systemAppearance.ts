import { Appearance } from 'react-native';

import type { AppearancePreference } from '@/preferences/usePreferences';

/** Makes the system's own UI, such as the keyboard and dialogs, match the app. */
export type SetSystemAppearance = (appearance: AppearancePreference) => void;

export const setNativeAppearance: SetSystemAppearance = (appearance) =>
  Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
