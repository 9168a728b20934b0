import { isStorableText, MAX_NAME_LENGTH, nameSchema } from '@forecount/domain';
import { errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';

import type { Dependencies } from '../../dependencies';
import { HttpError } from '../../http/httpError';
import type { Identity } from '../accounts/users';
import type { Credentials } from './auth.schemas';
import { UsedIdentityTokenEntity } from './entities/usedIdentityToken.entity';
import { hashText } from './hashing';
import type { IdentityProvider } from './identityProviders';

const CLOCK_TOLERANCE_SECONDS = 30;
const MAX_CLAIM_LENGTH = 255;

const storedClaimSchema = z
  .string()
  .min(1)
  .max(MAX_CLAIM_LENGTH)
  .refine(isStorableText);

const claimsSchema = z.object({
  sub: storedClaimSchema,
  exp: z.number(),
  nonce: z.string().optional(),
  name: z.string().optional(),
  email: storedClaimSchema.toLowerCase().nullable().catch(null),
  // Apple sends a boolean or its text.
  email_verified: z.boolean().or(z.stringbool()).catch(false),
});
type Claims = z.infer<typeof claimsSchema>;

/** Distinguishes a key set that cannot be fetched from a token with an unknown key. */
function reportKeyOutage(getKey: JWTVerifyGetKey): JWTVerifyGetKey {
  return async (header, token) => {
    try {
      return await getKey(header, token);
    } catch (cause) {
      if (
        cause instanceof errors.JWKSNoMatchingKey ||
        cause instanceof errors.JWKSMultipleMatchingKeys
      ) {
        throw cause;
      }
      throw new HttpError(
        'provider_unavailable',
        "provider's signing keys are unavailable",
        { cause },
      );
    }
  };
}

async function verifyClaims(
  token: string,
  provider: IdentityProvider,
  now: Date,
): Promise<Claims> {
  try {
    const { payload } = await jwtVerify(
      token,
      reportKeyOutage(provider.getKey),
      {
        algorithms: ['RS256'],
        issuer: provider.issuers,
        audience: provider.audiences,
        currentDate: now,
        clockTolerance: CLOCK_TOLERANCE_SECONDS,
      },
    );
    return claimsSchema.parse(payload);
  } catch (error) {
    if (error instanceof HttpError) {
      throw error;
    }
    const cause =
      error instanceof errors.JOSEError ? error.message : 'malformed claims';
    throw new HttpError(
      'invalid_identity_token',
      `identityToken is invalid: ${cause}`,
    );
  }
}

function assertNonce({ provider, nonce }: Credentials, claims: Claims): void {
  const isNonceUsed = provider === 'apple' || Boolean(nonce || claims.nonce);
  if (isNonceUsed && (!nonce || hashText(nonce) !== claims.nonce)) {
    throw new HttpError(
      'invalid_identity_token',
      'SHA-256 of nonce is not the nonce claim of identityToken',
    );
  }
}

async function markTokenUsed(
  { dataSource }: Dependencies,
  token: string,
  claims: Claims,
): Promise<void> {
  // One signature has several base64url spellings, so only the signed part identifies a token.
  const signedPart = token.slice(0, token.lastIndexOf('.'));
  const { raw: insertedRows } = await dataSource
    .createQueryBuilder()
    .insert()
    .into(UsedIdentityTokenEntity)
    .values({
      tokenHash: hashText(signedPart),
      expiresAt: new Date((claims.exp + CLOCK_TOLERANCE_SECONDS) * 1000),
    })
    .orIgnore()
    .returning('token_hash')
    .execute();
  if (insertedRows.length === 0) {
    throw new HttpError(
      'invalid_identity_token',
      'identityToken has been used',
    );
  }
}

/** The user did not type this name here, so an unusable one must not fail the sign-in. */
function parseProviderName(name = ''): string | null {
  return (
    nameSchema.safeParse(name.trim().slice(0, MAX_NAME_LENGTH)).data ?? null
  );
}

/** Verifies the identity token and accepts it exactly once. */
export async function redeemIdentityToken(
  dependencies: Dependencies,
  credentials: Credentials,
): Promise<Identity> {
  const provider = dependencies.identityProviders[credentials.provider];
  if (!provider) {
    throw new HttpError(
      'provider_not_configured',
      `provider ${credentials.provider} is not configured`,
    );
  }
  const claims = await verifyClaims(
    credentials.identityToken,
    provider,
    dependencies.getCurrentTime(),
  );
  assertNonce(credentials, claims);
  await markTokenUsed(dependencies, credentials.identityToken, claims);
  return {
    provider: credentials.provider,
    subject: claims.sub,
    name: parseProviderName(credentials.name || claims.name),
    email: claims.email_verified ? claims.email : null,
  };
}
