import { createRemoteJWKSet, type JWTVerifyGetKey } from 'jose';

import type { Config } from '../../config';

export const PROVIDER_NAMES = ['apple', 'google'] as const;
export type ProviderName = (typeof PROVIDER_NAMES)[number];

export const APPLE_ORIGIN = 'https://appleid.apple.com';
const GOOGLE_KEYS_URL = 'https://www.googleapis.com/oauth2/v3/certs';

/** What the identity tokens of one provider are verified against. */
export interface IdentityProvider {
  issuers: string[];
  audiences: string[];
  getKey: JWTVerifyGetKey;
}

export type IdentityProviders = Partial<Record<ProviderName, IdentityProvider>>;

/** A provider without an audience is left out: it would accept any app's tokens. */
export function createIdentityProviders(config: Config): IdentityProviders {
  const providers: IdentityProviders = {};
  if (config.APPLE_BUNDLE_ID) {
    providers.apple = {
      issuers: [APPLE_ORIGIN],
      audiences: [config.APPLE_BUNDLE_ID],
      getKey: createRemoteJWKSet(new URL('/auth/keys', APPLE_ORIGIN)),
    };
  }
  if (config.GOOGLE_CLIENT_IDS) {
    providers.google = {
      issuers: ['https://accounts.google.com', 'accounts.google.com'],
      audiences: config.GOOGLE_CLIENT_IDS,
      getKey: createRemoteJWKSet(new URL(GOOGLE_KEYS_URL)),
    };
  }
  return providers;
}
