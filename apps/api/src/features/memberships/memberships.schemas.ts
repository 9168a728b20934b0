import {
  idSchema,
  instantSchema,
  membershipSchema,
  ROLES,
} from '@forecount/domain';
import { z } from 'zod';

const MAX_ASSIGNED_STATION_COUNT = 1000;

export const assignmentSchema = z.object({
  role: z.enum(ROLES),
  stationIds: z.array(idSchema).max(MAX_ASSIGNED_STATION_COUNT).meta({
    description: 'At least one for a manager or clerk; none for an owner.',
  }),
});
export type Assignment = z.infer<typeof assignmentSchema>;

export const membershipChangesSchema = z
  .strictObject({ ...assignmentSchema.shape, teamId: idSchema.nullable() })
  .partial();
export type MembershipChanges = z.infer<typeof membershipChangesSchema>;

export const accountMembershipSchema = membershipSchema
  .extend({ organisationName: z.string() })
  .meta({ id: 'AccountMembership' });
export type AccountMembership = z.infer<typeof accountMembershipSchema>;

export const memberSchema = membershipSchema
  .extend({
    name: z.string().nullable(),
    email: z.string().nullable(),
    lastSyncAt: instantSchema.nullable(),
  })
  .meta({ id: 'Member' });
export type Member = z.infer<typeof memberSchema>;
