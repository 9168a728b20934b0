import type { Member, RecordEdit } from '@forecount/domain';
import type { BalanceWorksheet } from '@forecount/offline-store';
import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/useRequiredContext';

import type { InputContext } from '../models/inputContext';
import type { StepName } from '../models/stepNames';
import type { WizardLock } from '../models/wizardLock';
import type { ShiftSelection } from '../shifts/useShiftSelection';

export interface Wizard extends BalanceWorksheet, ShiftSelection {
  member: Member;
  /** Empty once the day has its float, or when there is none to carry. */
  carriedFloatEdits: RecordEdit[];
  /** The HH:mm whose prices a new sale line gets. */
  priceTime: string;
  lock: WizardLock | null;
  inputContext: InputContext;
  openStep: (stepName: StepName) => void;
}

export const WizardContext = createContext<Wizard | null>(null);

export function useWizard(): Wizard {
  return useRequiredContext(WizardContext, 'WizardContext');
}
