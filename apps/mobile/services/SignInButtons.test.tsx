import { fireEvent, render, screen } from '@testing-library/react-native';
import { createHash } from 'node:crypto';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';

import { i18n } from '@/i18n/i18n';
import { createNativeError, nativeModules } from '@/test/nativeModules';

import { requestAppleCredential, requestGoogleCredential } from './credentials';
import { NativeSignInButtons } from './SignInButtons';

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {
    createHybridObject: () =>
      require('@/test/nativeModules').nativeModules.NitroGoogleSignin,
  },
  getHostComponent: (name: string) => name,
  callback: (handler: unknown) => handler,
}));
// The mock that expo-crypto ships returns empty values.
jest.mock('expo-crypto', () => {
  const nodeCrypto = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: nodeCrypto.randomUUID,
    digestStringAsync: async (algorithm: string, text: string) =>
      nodeCrypto.createHash(algorithm).update(text).digest('hex'),
  };
});

const { ExpoAppleAuthentication: apple, NitroGoogleSignin: google } =
  nativeModules;

function hashNonce(nonce = '') {
  return createHash('sha256').update(nonce).digest('hex');
}

describe('NativeSignInButtons', () => {
  async function renderButtons({ disabled }: { disabled: boolean }) {
    const onSignIn = jest.fn();
    await render(
      <I18nextProvider i18n={i18n}>
        <NativeSignInButtons disabled={disabled} onSignIn={onSignIn} />
      </I18nextProvider>,
    );
    return onSignIn;
  }

  async function pressEveryButton() {
    const appleButtons = screen.container.queryAll(
      ({ props }) => 'onButtonPress' in props,
    );
    for (const button of appleButtons) {
      await fireEvent(button, 'buttonPress');
    }
    await fireEvent.press(screen.getByLabelText('Sign in with Google'));
  }

  it('offers Google everywhere and Apple on iOS', async () => {
    const onSignIn = await renderButtons({ disabled: false });

    await pressEveryButton();

    expect(onSignIn.mock.calls.flat()).toEqual(
      Platform.select({
        ios: [requestAppleCredential, requestGoogleCredential],
        android: [requestGoogleCredential],
      }),
    );
  });

  it('ignores a press while disabled', async () => {
    const onSignIn = await renderButtons({ disabled: true });

    await fireEvent.press(screen.getByLabelText('Sign in with Google'));

    expect(onSignIn).not.toHaveBeenCalled();
  });
});

describe('requestAppleCredential', () => {
  const response = {
    user: 'subject',
    identityToken: 'jwt',
    authorizationCode: 'code',
  };

  it('gives Apple the hash of the nonce that it returns', async () => {
    apple.requestAsync.mockResolvedValue(response);

    const credential = await requestAppleCredential();

    expect(apple.requestAsync).toHaveBeenCalledWith(
      expect.objectContaining({ nonce: hashNonce(credential?.nonce) }),
    );
  });

  it.each([
    [{ givenName: 'Amina', familyName: 'Benali' }, 'Amina Benali'],
    [{ givenName: null, familyName: null }, undefined],
  ])('converts fullName %j', async (fullName, name) => {
    apple.requestAsync.mockResolvedValue({ ...response, fullName });

    expect(await requestAppleCredential()).toMatchObject({
      provider: 'apple',
      identityToken: 'jwt',
      authorizationCode: 'code',
      name,
    });
  });

  it('resolves to null after a cancellation', async () => {
    apple.requestAsync.mockRejectedValue(
      createNativeError('ERR_REQUEST_CANCELED'),
    );

    expect(await requestAppleCredential()).toBeNull();
  });

  it('rejects after any other error', async () => {
    apple.requestAsync.mockRejectedValue(
      createNativeError('ERR_REQUEST_FAILED'),
    );

    await expect(requestAppleCredential()).rejects.toThrow(
      'ERR_REQUEST_FAILED',
    );
  });
});

describe('requestGoogleCredential', () => {
  beforeEach(() => {
    google.presentExplicitSignIn.mockResolvedValue({
      type: 'success',
      data: { idToken: 'jwt' },
    });
    google.signOut.mockResolvedValue(undefined);
  });

  it('gives Google the hash of the nonce that it returns', async () => {
    const credential = await requestGoogleCredential();

    expect(google.configure).toHaveBeenCalledWith(
      expect.objectContaining({ nonce: hashNonce(credential?.nonce) }),
    );
  });

  it('leaves no Google session on the device', async () => {
    await requestGoogleCredential();

    expect(google.signOut).toHaveBeenCalledTimes(1);
  });

  it('returns the token even when signOut fails', async () => {
    google.signOut.mockRejectedValue(createNativeError('SIGN_OUT_FAILED'));

    expect(await requestGoogleCredential()).toMatchObject({
      provider: 'google',
      identityToken: 'jwt',
    });
  });

  it('resolves to null after a cancellation', async () => {
    google.presentExplicitSignIn.mockResolvedValue({ type: 'cancelled' });

    expect(await requestGoogleCredential()).toBeNull();
  });

  it('rejects without Play services', async () => {
    google.checkPlayServices.mockRejectedValue(
      createNativeError('PLAY_SERVICES_NOT_AVAILABLE'),
    );

    await expect(requestGoogleCredential()).rejects.toThrow(
      'PLAY_SERVICES_NOT_AVAILABLE',
    );
  });
});
