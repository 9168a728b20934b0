import type { DocumentLocale } from '@/features/reports/models/documentContext';
import { createDateFormatters } from '@/formatting/dateFormatters';
import { createNumberFormatters } from '@/formatting/numberFormatters';
import { i18n } from '@/i18n/i18n';
import type { Language } from '@/i18n/languages';

/** Every user is named Amina. */
export function createDocumentLocale(
  language: Language = 'en',
): DocumentLocale {
  return {
    ...createDateFormatters(language),
    ...createNumberFormatters(language, ' '),
    language,
    t: i18n.getFixedT<['reports', 'common']>(language, ['reports', 'common']),
    getUserName: () => 'Amina',
  };
}
