import type { Logger } from 'pino';
import type { DataSource } from 'typeorm';

import type { AppleTokenClient } from './features/auth/appleTokenClient';
import type { IdentityProviders } from './features/auth/identityProviders';

/** What an entry point passes to createApp. */
export interface Dependencies {
  dataSource: DataSource;
  logger: Logger;
  identityProviders: IdentityProviders;
  /** Absent when Apple sign-in is not configured. */
  appleTokenClient?: AppleTokenClient;
  /** Number of reverse proxies whose X-Forwarded-For entries are trusted. */
  trustedProxyCount: number;
  getCurrentTime: () => Date;
}
