import { Button, Column, Row, Text } from '@forecount/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Credential } from '@/services/credentials';
import type { DeviceServices } from '@/services/deviceServices';
import { useServices } from '@/services/ServicesContext';
import type { SignInButtonsProps } from '@/services/SignInButtons';

import { TEST_LOGINS, type TestLogin } from './testLogins';

export async function requestTestCredential(
  { apiBaseUrl, fetch }: DeviceServices,
  { subject, name, email }: TestLogin,
): Promise<Credential> {
  const response = await fetch(`${apiBaseUrl}/dev/identity-token`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ subject, name, email }),
  });
  const { identityToken } = await response.json();
  return { provider: 'google', identityToken };
}

export function TestLoginButtons({
  disabled,
  onSignIn,
}: SignInButtonsProps): ReactNode {
  const services = useServices();

  return (
    <Column gap="sm">
      <Text variant="overline">Test logins</Text>
      <Row gap="sm" wrap>
        {Object.values(TEST_LOGINS).map((login) => (
          <Button
            key={login.subject}
            label={login.label}
            variant={login === TEST_LOGINS.owner ? 'primary' : 'secondary'}
            disabled={disabled}
            style={styles.button}
            onPress={() =>
              onSignIn(() => requestTestCredential(services, login))
            }
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ button: { flexBasis: '40%', flexGrow: 1 } });
