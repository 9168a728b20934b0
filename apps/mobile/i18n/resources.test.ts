import { en } from './en';
import { fr } from './fr';

/** Maps each dotted key to its sorted placeholder names. */
function listPlaceholdersByKey(resource: object, prefix = '') {
  const placeholdersByKey: Record<string, string[]> = {};
  for (const [name, value] of Object.entries(resource)) {
    const key = prefix + name;
    if (typeof value !== 'string') {
      Object.assign(placeholdersByKey, listPlaceholdersByKey(value, `${key}.`));
    } else if (!key.endsWith('_many')) {
      // "many" is a plural category of French only.
      placeholdersByKey[key] = [...new Set(value.match(/{{.+?}}/g))].sort();
    }
  }
  return placeholdersByKey;
}

it.each(Object.keys(en) as (keyof typeof en)[])(
  'has the same keys and placeholders in both languages in %s',
  (namespace) => {
    expect(listPlaceholdersByKey(fr[namespace])).toEqual(
      listPlaceholdersByKey(en[namespace]),
    );
  },
);
