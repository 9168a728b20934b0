import { PendingRevocationEntity } from '../features/accounts/entities/pendingRevocation.entity';
import { UserEntity } from '../features/accounts/entities/user.entity';
import { SessionEntity } from '../features/auth/entities/session.entity';
import { UsedIdentityTokenEntity } from '../features/auth/entities/usedIdentityToken.entity';
import { InviteEntity } from '../features/invites/entities/invite.entity';
import { RateLimitEntity } from '../features/rateLimits/entities/rateLimit.entity';
import { PhotoAttachmentEntity } from '../features/receipts/entities/photoAttachment.entity';
import { ReceiptPhotoEntity } from '../features/receipts/entities/receiptPhoto.entity';
import { syncEntities } from '../features/sync/entities';

export const entities = [
  UserEntity,
  SessionEntity,
  UsedIdentityTokenEntity,
  InviteEntity,
  RateLimitEntity,
  ReceiptPhotoEntity,
  PhotoAttachmentEntity,
  PendingRevocationEntity,
  ...syncEntities,
];
