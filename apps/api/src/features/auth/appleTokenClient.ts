import { importPKCS8, SignJWT } from 'jose';
import { z } from 'zod';

import type { Config } from '../../config';
import { APPLE_ORIGIN } from './identityProviders';

const REQUEST_TIMEOUT_MS = 5000;

const tokenResponseSchema = z.object({ refresh_token: z.string() });

/** The two endpoints of the Sign in with Apple REST API that account deletion needs. */
export interface AppleTokenClient {
  /** Returns the refresh token that authorizationCode grants. */
  exchangeAuthorizationCode: (authorizationCode: string) => Promise<string>;
  revokeRefreshToken: (refreshToken: string) => Promise<void>;
}

/** Returns undefined when Apple sign-in is not configured. */
export async function createAppleTokenClient(
  config: Config,
  fetch: typeof globalThis.fetch,
): Promise<AppleTokenClient | undefined> {
  const {
    APPLE_BUNDLE_ID: bundleId,
    APPLE_TEAM_ID: teamId,
    APPLE_KEY_ID: keyId,
    APPLE_PRIVATE_KEY: privateKeyPem,
  } = config;
  if (!bundleId || !teamId || !keyId || !privateKeyPem) {
    return undefined;
  }
  const privateKey = await importPKCS8(privateKeyPem.trim(), 'ES256').catch(
    (cause: unknown) => {
      throw new Error('APPLE_PRIVATE_KEY is not a PKCS #8 P-256 key', {
        cause,
      });
    },
  );

  const postForm = async (
    path: string,
    fields: Record<string, string>,
  ): Promise<Response> => {
    const clientSecret = await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuer(teamId)
      .setSubject(bundleId)
      .setAudience(APPLE_ORIGIN)
      .setIssuedAt()
      .setExpirationTime('5m')
      .sign(privateKey);
    const response = await fetch(`${APPLE_ORIGIN}${path}`, {
      method: 'POST',
      body: new URLSearchParams({
        client_id: bundleId,
        client_secret: clientSecret,
        ...fields,
      }),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    if (!response.ok) {
      throw new Error(
        `Apple endpoint ${path} returned ${response.status}: ${await response.text()}`,
      );
    }
    return response;
  };

  return {
    async exchangeAuthorizationCode(authorizationCode) {
      const response = await postForm('/auth/token', {
        grant_type: 'authorization_code',
        code: authorizationCode,
      });
      return tokenResponseSchema.parse(await response.json()).refresh_token;
    },
    async revokeRefreshToken(refreshToken) {
      await postForm('/auth/revoke', {
        token: refreshToken,
        token_type_hint: 'refresh_token',
      });
    },
  };
}
