import { ListGroup, ListRow } from '@forecount/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenFrame } from '@/components/ScreenFrame';
import { useSyncSummary } from '@/features/sync/hooks/useSyncSummary';
import { useDestinationGroups } from '@/navigation/useDestinationGroups';
import { useOrganisationName } from '@/workspace/useMember';

export function MoreScreen(): ReactNode {
  const { t } = useTranslation();
  const organisationName = useOrganisationName();
  const groups = useDestinationGroups({ excludeBottomTabs: true });
  const syncSummary = useSyncSummary();

  return (
    <ScreenFrame eyebrow={organisationName} title={t('navigation.more')}>
      {groups.map(({ section, destinations }) => (
        <ListGroup
          key={section}
          title={
            section === 'settings' ? undefined : t(`navigation.${section}`)
          }
        >
          {destinations.map(({ id, icon, href }) => (
            <ListRow
              key={id}
              icon={icon}
              title={t(`navigation.${id}`)}
              subtitle={id === 'settings' ? syncSummary.label : undefined}
              chevron
              onPress={() => router.navigate(href)}
            />
          ))}
        </ListGroup>
      ))}
    </ScreenFrame>
  );
}
