import { useTranslation } from 'react-i18next';

export interface EntryTexts {
  title: string;
  subtitle: string;
  /** The formatted amount. */
  amount: string;
  hasPhoto: boolean;
}

/** Returns the accessible name of an entry's row. */
export function useEntryLabel({
  title,
  subtitle,
  amount,
  hasPhoto,
}: EntryTexts): string {
  const { t } = useTranslation('photos');
  return [title, subtitle, amount, hasPhoto && t('attached')]
    .filter(Boolean)
    .join(' ');
}
