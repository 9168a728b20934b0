export const LANGUAGES = ['en', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Each language is named in itself, so that its speakers can find it. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
};

export function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}
