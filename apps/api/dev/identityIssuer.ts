import { randomUUID } from 'node:crypto';

import {
  createLocalJWKSet,
  exportJWK,
  generateKeyPair,
  SignJWT,
  type JWTPayload,
} from 'jose';

import type { IdentityProvider } from '../src/features/auth/identityProviders';

const ISSUER = 'forecount-dev-issuer';
const AUDIENCE = 'forecount-dev-app';
const TOKEN_LIFETIME_SECONDS = 600;

export interface IdentityIssuer {
  /** Passed to createApp in place of Google's or Apple's settings. */
  provider: IdentityProvider;
  /** claims override the defaults, which are those of a valid token. */
  issueToken: (claims: JWTPayload) => Promise<string>;
}

/** Signs real JWTs with a key that lives as long as the process. */
export async function createIdentityIssuer(
  getCurrentTime: () => Date,
): Promise<IdentityIssuer> {
  const { privateKey, publicKey } = await generateKeyPair('RS256');
  const header = { alg: 'RS256', kid: randomUUID() };
  const publicJwk = { ...(await exportJWK(publicKey)), ...header };
  return {
    provider: {
      issuers: [ISSUER],
      audiences: [AUDIENCE],
      getKey: createLocalJWKSet({ keys: [publicJwk] }),
    },
    issueToken(claims) {
      const issuedAt = Math.floor(getCurrentTime().getTime() / 1000);
      return new SignJWT({
        iss: ISSUER,
        aud: AUDIENCE,
        iat: issuedAt,
        exp: issuedAt + TOKEN_LIFETIME_SECONDS,
        jti: randomUUID(),
        email_verified: true,
        ...claims,
      })
        .setProtectedHeader(header)
        .sign(privateKey);
    },
  };
}
