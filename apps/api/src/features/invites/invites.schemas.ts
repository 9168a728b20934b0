import {
  idSchema,
  instantSchema,
  normalizeInviteCode,
  ROLES,
} from '@forecount/domain';
import { z } from 'zod';

import { assignmentSchema } from '../memberships/memberships.schemas';

const MAX_EMAIL_LENGTH = 254;
const MAX_CODE_INPUT_LENGTH = 64;

const namedRecordSchema = z.object({ id: idSchema, name: z.string() });

export const newInviteSchema = assignmentSchema.extend({
  organisationId: idSchema,
  email: z
    .string()
    .trim()
    .toLowerCase()
    .max(MAX_EMAIL_LENGTH)
    .pipe(z.email().or(z.literal('')))
    .nullish(),
});
export type NewInvite = z.infer<typeof newInviteSchema>;

export const inviteCodeBodySchema = z.object({
  code: z.string().max(MAX_CODE_INPUT_LENGTH).overwrite(normalizeInviteCode),
});

export const inviteSchema = assignmentSchema
  .extend({
    id: idSchema,
    code: z.string(),
    email: z.string().nullable(),
    createdBy: idSchema,
    expiresAt: instantSchema,
  })
  .meta({ id: 'Invite' });
export type Invite = z.infer<typeof inviteSchema>;

export const openInviteSchema = z
  .object({
    ...inviteSchema.shape,
    code: z
      .string()
      .nullable()
      .meta({ description: 'Null unless the user created the invite.' }),
  })
  .meta({ id: 'OpenInvite' });
export type OpenInvite = z.infer<typeof openInviteSchema>;

export const invitePreviewSchema = z
  .object({
    code: z.string(),
    organisation: namedRecordSchema,
    stations: z
      .array(namedRecordSchema)
      .meta({ description: 'Empty for an owner, who has every station.' }),
    role: z.enum(ROLES),
    expiresAt: instantSchema,
  })
  .meta({ id: 'InvitePreview' });
export type InvitePreview = z.infer<typeof invitePreviewSchema>;
