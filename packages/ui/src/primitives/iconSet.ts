import createIconSet from '@expo/vector-icons/createIconSet';

import { GLYPH_MAP } from './glyphMap.generated';

/** To add a name, list it in scripts/iconNames.json and run `npm run generate:fonts`. */
export type IconName = keyof typeof GLYPH_MAP;

export const IconSet = createIconSet(
  GLYPH_MAP,
  'ForecountIcons',
  require('../../assets/fonts/Icons.ttf'),
);
