import {
  DatePickerProvider,
  FormatNumberTextContext,
  ThemeProvider,
  themes,
  Toaster,
} from '@forecount/ui';
import {
  DarkTheme,
  DefaultTheme,
  ThemeProvider as NavigationThemeProvider,
} from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';

import { useFormatters } from '@/formatting/useFormatters';
import { useServices } from '@/services/ServicesContext';

import { usePreferences } from './usePreferences';

const NAVIGATION_THEMES = {
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: themes.light.colors.page },
  },
  dark: {
    ...DarkTheme,
    colors: { ...DarkTheme.colors, background: themes.dark.colors.page },
  },
};

/** Gives the UI kit its colour scheme, translated labels, number format and date picker. */
export function AppearanceProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTypedNumber } = useFormatters();
  const { DatePicker, setSystemAppearance } = useServices();
  const appearance = usePreferences((state) => state.appearance);
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? deviceScheme : appearance;
  const labels = useMemo(() => t('ui', { returnObjects: true }), [t]);

  useEffect(
    () => setSystemAppearance(appearance),
    [setSystemAppearance, appearance],
  );

  return (
    <ThemeProvider colorScheme={colorScheme} labels={labels}>
      <NavigationThemeProvider value={NAVIGATION_THEMES[colorScheme]}>
        <DatePickerProvider Picker={DatePicker} formatDate={formatDate}>
          <FormatNumberTextContext value={formatTypedNumber}>
            {children}
          </FormatNumberTextContext>
        </DatePickerProvider>
      </NavigationThemeProvider>
      <Toaster />
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
    </ThemeProvider>
  );
}
