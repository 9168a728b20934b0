import type { Station } from '@forecount/domain';
import type { StationLabels } from '@forecount/offline-store';
import type { TFunction } from 'i18next';

import type { Formatters } from '@/formatting/useFormatters';
import type { Language } from '@/i18n/languages';

/** What a CSV file or a PDF needs to be written in the user's language. */
export interface DocumentLocale extends Formatters {
  language: Language;
  t: TFunction<['reports', 'common']>;
  getUserName: (userId: string | null) => string;
}

export interface DocumentContext extends DocumentLocale, StationLabels {
  station: Station;
}
