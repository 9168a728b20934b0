import {
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  randomUUID,
} from 'expo-crypto';
import {
  GoogleOneTapSignIn,
  isCancelledResponse,
  isSuccessResponse,
  statusCodes,
} from 'react-native-nitro-google-signin';

import { getNativeErrorCode } from './nativeErrorCode';

export interface Credential {
  provider: 'apple' | 'google';
  identityToken: string;
  nonce?: string;
  name?: string;
  authorizationCode?: string;
}

/** Opens a provider's sign-in. Resolves to null when the user cancels. */
export type CredentialRequest = () => Promise<Credential | null>;

const CANCELLATION_CODES: unknown[] = [
  'ERR_REQUEST_CANCELED',
  statusCodes.SIGN_IN_CANCELLED,
];

function ignoreCancellation(error: unknown): null {
  if (CANCELLATION_CODES.includes(getNativeErrorCode(error))) {
    return null;
  }
  throw error;
}

/** The provider receives the hash, and the server the nonce itself. */
function hashNonce(nonce: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
}

export async function requestAppleCredential(): Promise<Credential | null> {
  const nonce = randomUUID();
  const response = await signInAsync({
    requestedScopes: [
      AppleAuthenticationScope.FULL_NAME,
      AppleAuthenticationScope.EMAIL,
    ],
    nonce: await hashNonce(nonce),
  }).catch(ignoreCancellation);
  if (!response) {
    return null;
  }
  if (!response.identityToken) {
    throw new Error('Apple sign-in returned no identityToken');
  }
  const name = [response.fullName?.givenName, response.fullName?.familyName]
    .filter(Boolean)
    .join(' ');
  return {
    provider: 'apple',
    identityToken: response.identityToken,
    nonce,
    name: name || undefined,
    authorizationCode: response.authorizationCode ?? undefined,
  };
}

export async function requestGoogleCredential(): Promise<Credential | null> {
  // The server accepts a token once, and a new nonce prevents a cached token.
  const nonce = randomUUID();
  GoogleOneTapSignIn.configure({
    webClientId: process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID ?? '',
    iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
    nonce: await hashNonce(nonce),
  });
  await GoogleOneTapSignIn.checkPlayServices();
  const response =
    await GoogleOneTapSignIn.presentExplicitSignIn().catch(ignoreCancellation);
  if (!response || isCancelledResponse(response)) {
    return null;
  }
  if (!isSuccessResponse(response)) {
    throw new Error(`Google sign-in returned type "${response.type}"`);
  }
  // The library stores Google's tokens on the device, and the app needs them no further.
  await GoogleOneTapSignIn.signOut().catch(() => {});
  return { provider: 'google', identityToken: response.data.idToken, nonce };
}
