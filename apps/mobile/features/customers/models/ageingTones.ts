import type { AgeingBucket } from '@forecount/domain';
import type { Tone } from '@forecount/ui';

export const AGEING_TONES = {
  under30: 'accent',
  from30: 'warning',
  from60: 'warning',
  from90: 'negative',
} satisfies Record<AgeingBucket, Tone>;
