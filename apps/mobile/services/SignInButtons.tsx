import { Column, useTheme } from '@forecount/ui';
import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import {
  getGoogleSignInButtonIntrinsicStyle,
  GoogleSignInButton,
} from 'react-native-nitro-google-signin';

import {
  type CredentialRequest,
  requestAppleCredential,
  requestGoogleCredential,
} from './credentials';

export interface SignInButtonsProps {
  disabled: boolean;
  onSignIn: (requestCredential: CredentialRequest) => void;
}

export function NativeSignInButtons({
  disabled,
  onSignIn,
}: SignInButtonsProps): ReactNode {
  const { t } = useTranslation('auth');
  const { colorScheme, radius } = useTheme();

  return (
    <Column gap="md" align="center" pointerEvents={disabled ? 'none' : 'auto'}>
      {Platform.OS === 'ios' && (
        <AppleAuthenticationButton
          buttonType={AppleAuthenticationButtonType.SIGN_IN}
          buttonStyle={
            colorScheme === 'dark'
              ? AppleAuthenticationButtonStyle.WHITE
              : AppleAuthenticationButtonStyle.BLACK
          }
          cornerRadius={radius.control}
          // Apple requires its button to be as large as any other provider's.
          style={getGoogleSignInButtonIntrinsicStyle('wide')}
          onPress={() => onSignIn(requestAppleCredential)}
        />
      )}
      <GoogleSignInButton
        size="wide"
        colorScheme={colorScheme}
        signInBehavior="none"
        disabled={disabled}
        accessibilityRole="button"
        accessibilityLabel={t('signIn.google')}
        onPress={() => onSignIn(requestGoogleCredential)}
      />
    </Column>
  );
}
