import type { StationOverview } from '@forecount/offline-store';
import {
  Button,
  Column,
  IconTile,
  KeyValueRow,
  Row,
  Text,
} from '@forecount/ui';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BalanceStatusBadge } from '@/components/BalanceStatusBadge';
import { useSelectStation } from '@/workspace/useStations';

interface StationSummaryProps {
  overview: StationOverview;
  onEdit: () => void;
}

export function StationSummary({
  overview: { station, todayBalance },
  onEdit,
}: StationSummaryProps): ReactNode {
  const { t } = useTranslation(['stations', 'common']);
  const selectStation = useSelectStation();
  const { name } = station;

  function openStation(): void {
    selectStation(station.id);
    router.navigate('/');
  }

  return (
    <Column gap="md">
      <Row gap="md">
        <IconTile icon="gas-station-outline" size={48} />
        <Column flex={1}>
          <Text variant="heading" heading>
            {name}
          </Text>
          <Text variant="small" tone="secondary">
            {station.currency}
          </Text>
        </Column>
      </Row>
      <KeyValueRow
        label={t('card.today')}
        value={<BalanceStatusBadge balance={todayBalance} />}
      />
      <Row gap="sm">
        <Column flex={1}>
          <Button
            variant="tinted"
            label={t('card.open')}
            aria-label={t('card.openLabel', { name })}
            onPress={openStation}
          />
        </Column>
        <Column flex={1}>
          <Button
            variant="secondary"
            label={t('common:actions.edit')}
            aria-label={t('card.editLabel', { name })}
            onPress={onEdit}
          />
        </Column>
      </Row>
    </Column>
  );
}
