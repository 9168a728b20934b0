import { idSchema } from '@forecount/domain';
import { z } from 'zod';

import { invitePreviewSchema } from '../invites/invites.schemas';
import { accountMembershipSchema } from '../memberships/memberships.schemas';

const userSchema = z
  .object({
    id: idSchema,
    identityKey: z.string().meta({
      description:
        'Opaque, and fixed for one identity at one provider. It names the files on a device, because id changes when a restore loses the user.',
    }),
    name: z.string().nullable(),
    email: z.string().nullable(),
  })
  .meta({ id: 'User' });

export const accountSchema = z
  .object({
    user: userSchema,
    memberships: z
      .array(accountMembershipSchema)
      .meta({ description: 'Active memberships only.' }),
    pendingInvites: z.array(invitePreviewSchema).meta({
      description: "Open invites that name the user's verified email.",
    }),
  })
  .meta({ id: 'Account' });
export type Account = z.infer<typeof accountSchema>;
