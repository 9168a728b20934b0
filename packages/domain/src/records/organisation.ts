import { z } from 'zod';

import {
  idSchema,
  instantSchema,
  nameSchema,
  recordMetadataShape,
} from './fields';

export const ROLES = ['owner', 'manager', 'clerk'] as const;
export type Role = (typeof ROLES)[number];

export const organisationSchema = z.object({
  ...recordMetadataShape,
  name: nameSchema,
  createdAt: instantSchema,
});
export type Organisation = z.infer<typeof organisationSchema>;

export const membershipSchema = z.object({
  ...recordMetadataShape,
  organisationId: idSchema,
  userId: idSchema,
  role: z.enum(ROLES),
  /** Empty for an owner, who has access to every station. */
  stationIds: z.array(idSchema),
  teamId: idSchema.nullable(),
  status: z.enum(['invited', 'active', 'removed']),
});
export type Membership = z.infer<typeof membershipSchema>;

/** Display name of a present or former member. The record id is the user id. */
export const userProfileSchema = z.object({
  ...recordMetadataShape,
  /** Null when the identity provider gave no name. A deleted account is a tombstone. */
  name: nameSchema.nullable(),
});
export type UserProfile = z.infer<typeof userProfileSchema>;
