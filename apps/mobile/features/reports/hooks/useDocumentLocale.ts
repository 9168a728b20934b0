import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/formatting/useFormatters';
import { useLocale } from '@/i18n/LocaleProvider';
import { useUserName } from '@/workspace/useUserName';

import type { DocumentLocale } from '../models/documentContext';

export function useDocumentLocale(): DocumentLocale {
  const { t } = useTranslation(['reports', 'common']);
  const { language } = useLocale();
  const formatters = useFormatters();
  const getUserName = useUserName();
  return { ...formatters, language, t, getUserName };
}
