import { Card, SegmentedControl } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LANGUAGE_NAMES, LANGUAGES } from '@/i18n/languages';
import { useLocale } from '@/i18n/LocaleProvider';
import {
  APPEARANCES,
  updatePreferences,
  usePreferences,
} from '@/preferences/usePreferences';

export function DeviceSection(): ReactNode {
  const { t } = useTranslation('settings');
  const { language } = useLocale();
  const appearance = usePreferences((state) => state.appearance);

  return (
    <Card title={t('device')} gap="lg">
      <SegmentedControl
        label={t('language')}
        options={LANGUAGES.map((value) => ({
          value,
          label: LANGUAGE_NAMES[value],
        }))}
        value={language}
        onChange={(value) => updatePreferences({ language: value })}
      />
      <SegmentedControl
        label={t('appearance')}
        options={APPEARANCES.map((value) => ({
          value,
          label: t(`appearances.${value}`),
        }))}
        value={appearance}
        onChange={(value) => updatePreferences({ appearance: value })}
      />
    </Card>
  );
}
