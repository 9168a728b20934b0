import { useLocales } from 'expo-localization';
import { createContext, type ReactNode, useLayoutEffect, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';

import { useRequiredContext } from '@/hooks/useRequiredContext';
import { usePreferences } from '@/preferences/usePreferences';

import { i18n } from './i18n';
import { isLanguage, type Language } from './languages';

interface Locale {
  /** The chosen language, else the device's first supported one, else English. */
  language: Language;
  /** The device's thousands separator, which decides how typed numbers are read. */
  groupingSeparator: string;
}

const LocaleContext = createContext<Locale | null>(null);

export function LocaleProvider({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const deviceLocales = useLocales();
  const chosenLanguage = usePreferences((state) => state.language);
  const language =
    chosenLanguage ??
    deviceLocales.map((locale) => locale.languageCode).find(isLanguage) ??
    'en';
  const groupingSeparator = deviceLocales[0].digitGroupingSeparator ?? ',';
  const locale = useMemo(
    () => ({ language, groupingSeparator }),
    [language, groupingSeparator],
  );

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  return (
    <LocaleContext value={locale}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LocaleContext>
  );
}

export function useLocale(): Locale {
  return useRequiredContext(LocaleContext, 'LocaleContext');
}
