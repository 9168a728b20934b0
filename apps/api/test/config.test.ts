import { expect, it } from 'vitest';

import { parseConfig } from '../src/config';
import { createIdentityProviders } from '../src/features/auth/identityProviders';

const DATABASE_URL = 'postgres://user:password@db/forecount';

it('trusts no proxy by default', () => {
  expect(parseConfig({ DATABASE_URL }).TRUST_PROXY).toBe(0);
});

it('enables no provider whose settings are empty', () => {
  const config = parseConfig({
    DATABASE_URL,
    GOOGLE_CLIENT_IDS: '',
    APPLE_BUNDLE_ID: '',
  });

  expect(createIdentityProviders(config)).toEqual({});
});

it('accepts each of the Google client ids as an audience', () => {
  const config = parseConfig({ DATABASE_URL, GOOGLE_CLIENT_IDS: 'web, ios' });

  expect(createIdentityProviders(config).google?.audiences).toEqual([
    'web',
    'ios',
  ]);
});

it.each([
  [{ DATABASE_URL: undefined }, 'DATABASE_URL'],
  [{ DATABASE_URL: 'mysql://db/forecount' }, 'DATABASE_URL'],
  [{ PORT: 'http' }, 'PORT'],
  [{ TRUST_PROXY: 'true' }, 'TRUST_PROXY'],
  [{ GOOGLE_CLIENT_IDS: ',' }, 'GOOGLE_CLIENT_IDS'],
  [{ APPLE_BUNDLE_ID: 'com.example.app' }, 'APPLE_PRIVATE_KEY'],
])('refuses %j and names %s', (settings, name) => {
  expect(() => parseConfig({ DATABASE_URL, ...settings })).toThrow(name);
});
