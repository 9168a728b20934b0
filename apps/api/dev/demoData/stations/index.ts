import { CASABLANCA } from './casablanca';
import { LYON } from './lyon';
import { RABAT } from './rabat';

export const DEMO_STATIONS = [CASABLANCA, RABAT, LYON];
