import { UserEntity } from '../features/accounts/entities/user.entity';
import { SessionEntity } from '../features/auth/entities/session.entity';
import { UsedIdentityTokenEntity } from '../features/auth/entities/usedIdentityToken.entity';
import { InviteEntity } from '../features/invites/entities/invite.entity';
import { MemberActivityEntity } from '../features/memberships/entities/memberActivity.entity';
import { RateLimitEntity } from '../features/rateLimits/entities/rateLimit.entity';
import { ReceiptPhotoEntity } from '../features/receipts/entities/receiptPhoto.entity';

export const entities = [
  UserEntity,
  SessionEntity,
  UsedIdentityTokenEntity,
  InviteEntity,
  MemberActivityEntity,
  RateLimitEntity,
  ReceiptPhotoEntity,
];
