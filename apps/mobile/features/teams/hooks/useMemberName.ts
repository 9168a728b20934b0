import type { Member } from '@forecount/api-client';
import { useTranslation } from 'react-i18next';

export function useMemberName(): (member: Member) => string {
  const { t } = useTranslation();
  return ({ name, email }) => name ?? email ?? t('members.unnamed');
}
