import { randomInt } from 'node:crypto';

import { buildInviteCode } from '@forecount/domain';

export function generateInviteCode(): string {
  return buildInviteCode((length) => randomInt(length));
}
