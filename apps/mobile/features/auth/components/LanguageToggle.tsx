import { Button } from '@forecount/ui';
import type { ReactNode } from 'react';

import { LANGUAGE_NAMES } from '@/i18n/languages';
import { useLocale } from '@/i18n/LocaleProvider';
import { updatePreferences } from '@/preferences/usePreferences';

export function LanguageToggle(): ReactNode {
  const otherLanguage = useLocale().language === 'en' ? 'fr' : 'en';
  return (
    <Button
      variant="link"
      label={LANGUAGE_NAMES[otherLanguage]}
      onPress={() => updatePreferences({ language: otherLanguage })}
    />
  );
}
