import { cashierGroup } from './scenes/cashier';
import { emptyGroup } from './scenes/empty';
import {
  firstDownloadGroup,
  newUserGroup,
  signedOutGroup,
} from './scenes/onboarding';
import { ownerGroup } from './scenes/owner';
import { clerkGroup, managerGroup } from './scenes/staff';
import { stressGroup } from './scenes/stress';

/** The longest groups come first, so that the workers finish together. */
export const SCENE_GROUPS = [
  ownerGroup,
  stressGroup,
  emptyGroup,
  clerkGroup,
  managerGroup,
  cashierGroup,
  newUserGroup,
  firstDownloadGroup,
  signedOutGroup,
];
