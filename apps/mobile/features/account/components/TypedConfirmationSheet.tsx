import { normalizeName } from '@forecount/domain';
import { Banner, Button, Sheet, Text, TextInput } from '@forecount/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineNotice } from '@/features/auth/components/OfflineNotice';
import { useIsOnline } from '@/session/useIsOnline';
import { useServerRequest } from '@/session/useServerRequest';

interface TypedConfirmationSheetProps {
  title: string;
  message: string;
  expectedText: string;
  confirmLabel: string;
  onConfirm: () => Promise<void>;
  onClose: () => void;
}

/** Confirms an irreversible server request by having the user type expectedText. */
export function TypedConfirmationSheet({
  title,
  message,
  expectedText,
  confirmLabel,
  onConfirm,
  onClose,
}: TypedConfirmationSheetProps): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const isOnline = useIsOnline();
  const { sendRequest, errorMessage } = useServerRequest();
  const [text, setText] = useState('');
  const isConfirmed = normalizeName(text) === normalizeName(expectedText);

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="secondary"
            label={t('common:actions.cancel')}
            onPress={onClose}
          />
          <Button
            variant="destructive"
            label={confirmLabel}
            disabled={!isConfirmed || !isOnline}
            onPress={() => sendRequest(onConfirm)}
          />
        </>
      }
    >
      <OfflineNotice />
      <Text tone="secondary">{message}</Text>
      <TextInput
        label={t('typeToConfirm', { text: expectedText })}
        value={text}
        onChange={setText}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
      />
      {errorMessage && <Banner tone="negative" title={errorMessage} />}
    </Sheet>
  );
}
