import { extractInviteCode, INVITE_CODE_LENGTH } from '@forecount/domain';
import { Button, CodeInput } from '@forecount/ui';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '@/navigation/goBack';

import { AuthLayout } from '../components/AuthLayout';
import { InviteAcceptance } from '../components/InviteAcceptance';
import { OfflineNotice } from '../components/OfflineNotice';
import { useInvitePreview } from '../hooks/useInvitePreview';
import { parseCodeInput } from '../models/parseCodeInput';

export function AcceptInviteScreen(): ReactNode {
  const { t } = useTranslation('auth');
  const { code } = useLocalSearchParams();
  const initialCode = typeof code === 'string' ? extractInviteCode(code) : '';

  return (
    <AuthLayout
      title={t('invite.title')}
      subtitle={t('invite.subtitle')}
      hasLongForm
    >
      <OfflineNotice />
      <InviteCodeForm key={initialCode} initialCode={initialCode} />
      <Button variant="link" label={t('invite.notNow')} onPress={goBack} />
    </AuthLayout>
  );
}

function InviteCodeForm({ initialCode }: { initialCode: string }): ReactNode {
  const { t } = useTranslation(['auth', 'common']);
  const [code, setCode] = useState(initialCode);
  const [lengthError, setLengthError] = useState<string>();
  const { preview, isLoading, errorMessage, retryPreview } =
    useInvitePreview(code);

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    setLengthError(undefined);
  }

  function submitCode(): void {
    if (code.length === INVITE_CODE_LENGTH) {
      retryPreview();
    } else {
      setLengthError(t('invite.incomplete', { length: INVITE_CODE_LENGTH }));
    }
  }

  return (
    <>
      <CodeInput
        label={t('invite.code')}
        value={code}
        error={lengthError ?? errorMessage}
        autoFocus={initialCode === ''}
        parseText={(text) => parseCodeInput(text, code)}
        onChange={changeCode}
        onSubmitEditing={submitCode}
      />
      {preview ? (
        <InviteAcceptance preview={preview} />
      ) : (
        <Button
          label={t('common:actions.continue')}
          loading={isLoading}
          onPress={submitCode}
        />
      )}
    </>
  );
}
