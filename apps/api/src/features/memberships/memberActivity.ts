import type { EntityManager } from 'typeorm';

import { MemberActivityEntity } from './entities/memberActivity.entity';

export async function recordSyncTime(
  manager: EntityManager,
  activity: MemberActivityEntity,
): Promise<void> {
  await manager.upsert(MemberActivityEntity, activity, [
    'organisationId',
    'userId',
  ]);
}
