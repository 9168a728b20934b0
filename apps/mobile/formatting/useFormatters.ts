import { useMemo } from 'react';

import { useLocale } from '@/i18n/LocaleProvider';

import { createDateFormatters, type DateFormatters } from './dateFormatters';
import {
  createNumberFormatters,
  type NumberFormatters,
} from './numberFormatters';

export type Formatters = DateFormatters & NumberFormatters;

export function useFormatters(): Formatters {
  const { language, groupingSeparator } = useLocale();
  return useMemo(
    () => ({
      ...createDateFormatters(language),
      ...createNumberFormatters(language, groupingSeparator),
    }),
    [language, groupingSeparator],
  );
}
