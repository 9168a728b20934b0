import { InitialSchema1799530000000 } from './1799530000000-InitialSchema';

/** Listed explicitly, because the production bundle cannot load files by pattern. */
export const migrations = [InitialSchema1799530000000];
