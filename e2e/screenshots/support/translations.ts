import { readFileSync } from 'node:fs';

export type Language = 'en' | 'fr';

/** Returns the app's text for a "namespace:path.to.key" key, with its placeholders. */
export function readTranslation(language: Language, key: string): string {
  const [namespace, keyPath = ''] = key.split(':');
  const fileUrl = new URL(
    `../../../apps/mobile/i18n/${language}/${namespace}.json`,
    import.meta.url,
  );
  const text = keyPath
    .split('.')
    .reduce(
      (resource, name) => resource?.[name],
      JSON.parse(readFileSync(fileUrl, 'utf8')),
    );
  if (typeof text !== 'string') {
    throw new Error(`key ${key} has no translation in language ${language}`);
  }
  return text;
}

/** Matches the text of key with any value in each placeholder. */
export function buildTextPattern(language: Language, key: string) {
  const source = readTranslation(language, key)
    .replace(/[.*+?^$()|[\]\\]/g, '\\$&')
    .replace(/\{\{\w+\}\}/g, '.+')
    .replace(/\s/g, '\\s');
  return new RegExp(source);
}
