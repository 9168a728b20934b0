// Hermes has neither Intl.PluralRules nor Web Crypto. i18next needs the first,
// and uuid needs crypto.getRandomValues. The forced entry skips a locale search.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import { getRandomValues } from 'expo-crypto';

globalThis.crypto ??= { getRandomValues } as Crypto;
