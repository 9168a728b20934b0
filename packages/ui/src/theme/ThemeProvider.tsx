import { createContext, use, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { WindowInsetsContext } from '../overlays/windowInsets';
import { LabelsContext, type UiLabels } from './labels';
import { themes, type ColorScheme, type Theme } from './themes';

export const ThemeContext = createContext(themes.light);

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  labels: UiLabels;
  children: ReactNode;
}

/** Mount it above the navigator, where the safe area is the window's. */
export function ThemeProvider({
  colorScheme,
  labels,
  children,
}: ThemeProviderProps): ReactNode {
  const windowInsets = useSafeAreaInsets();

  return (
    <ThemeContext value={themes[colorScheme]}>
      <LabelsContext value={labels}>
        <WindowInsetsContext value={windowInsets}>
          {children}
        </WindowInsetsContext>
      </LabelsContext>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
