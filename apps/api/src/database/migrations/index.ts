import { InitialSchema1799530000000 } from './1799530000000-InitialSchema';
import { KeepDeletedAccountSessions1799533488493 } from './1799533488493-KeepDeletedAccountSessions';
import { AddOpeningDebtAndUnitLock1799542086733 } from './1799542086733-AddOpeningDebtAndUnitLock';
import { AddMeterShift1799545870058 } from './1799545870058-AddMeterShift';

/** Listed explicitly, because the production bundle cannot load files by pattern. */
export const migrations = [
  InitialSchema1799530000000,
  KeepDeletedAccountSessions1799533488493,
  AddOpeningDebtAndUnitLock1799542086733,
  AddMeterShift1799545870058,
];
