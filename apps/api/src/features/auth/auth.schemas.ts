import { z } from 'zod';

import { accountSchema } from '../accounts/accounts.schemas';
import { PROVIDER_NAMES } from './identityProviders';

export const credentialsSchema = z.object({
  provider: z.enum(PROVIDER_NAMES),
  identityToken: z.string().min(1),
  nonce: z.string().nullish().meta({
    description:
      'The raw nonce, whose SHA-256 in hexadecimal was given to the provider. Required for Apple.',
  }),
  name: z
    .string()
    .nullish()
    .meta({ description: 'Apple gives the name once, outside the token.' }),
  authorizationCode: z.string().nullish().meta({
    description:
      "Lets the server revoke Apple's token when the account is deleted.",
  }),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const sessionSchema = z
  .object({ token: z.string(), ...accountSchema.shape })
  .meta({ id: 'Session' });
export type Session = z.infer<typeof sessionSchema>;
