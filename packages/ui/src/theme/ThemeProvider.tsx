import { createContext, use, type ReactNode } from 'react';

import { LabelsContext, type UiLabels } from './labels';
import { themes, type ColorScheme, type Theme } from './themes';

export const ThemeContext = createContext(themes.light);

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  labels: UiLabels;
  children: ReactNode;
}

export function ThemeProvider({
  colorScheme,
  labels,
  children,
}: ThemeProviderProps): ReactNode {
  return (
    <ThemeContext value={themes[colorScheme]}>
      <LabelsContext value={labels}>{children}</LabelsContext>
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
