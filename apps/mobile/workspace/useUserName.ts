import { useTranslation } from 'react-i18next';

import { useOrganisationRecords } from './WorkspaceContext';

/** Returns a function from a user id to the name to display. */
export function useUserName(): (userId: string | null) => string {
  const { t } = useTranslation();
  const { userProfiles } = useOrganisationRecords();

  return (userId) => {
    const profile = userProfiles.find(({ id }) => id === userId);
    if (!profile || profile.deletedAt !== null) {
      return t('members.former');
    }
    return profile.name ?? t('members.unnamed');
  };
}
