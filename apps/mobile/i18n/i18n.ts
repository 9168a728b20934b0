import { createInstance } from 'i18next';

import { en } from './en';
import { fr } from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.init({
  resources: { en, fr },
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React renders text literally. Code that builds HTML escapes it there.
  interpolation: { escapeValue: false },
});
