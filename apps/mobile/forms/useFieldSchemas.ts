import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/formatting/useFormatters';
import { useLocale } from '@/i18n/LocaleProvider';

import { createFieldSchemas, type FieldSchemas } from './fieldSchemas';

export function useFieldSchemas(): FieldSchemas {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { groupingSeparator } = useLocale();
  return useMemo(
    () => createFieldSchemas({ t, formatters, groupingSeparator }),
    [t, formatters, groupingSeparator],
  );
}
