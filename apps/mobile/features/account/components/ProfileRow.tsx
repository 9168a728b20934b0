import { Avatar, ListRow } from '@forecount/ui';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession, useSessionManager } from '@/session/useSession';

import { NameSheet } from './NameSheet';

export function ProfileRow(): ReactNode {
  const { t } = useTranslation('account');
  const sessionManager = useSessionManager();
  const { user } = useSession();
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <ListRow
        leading={<Avatar name={user.name ?? ''} />}
        title={user.name ?? t('profile.addName')}
        subtitle={user.name === null ? t('profile.hint') : user.email}
        chevron
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <NameSheet
          title={t('profile.title')}
          label={t('profile.name')}
          hint={t('profile.hint')}
          autoComplete="name"
          initialName={user.name ?? ''}
          saveName={(_apiClient, name) => sessionManager.renameUser(name)}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
