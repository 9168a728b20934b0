import type { StationOverview } from '@forecount/offline-store';
import {
  Button,
  Column,
  IconButton,
  IconTile,
  KeyValueRow,
  Row,
  Text,
  Touchable,
  useWidthClass,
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
  const isCompact = useWidthClass() === 'compact';
  const openLabel = t('card.openLabel', { name: station.name });
  const editLabel = t('card.editLabel', { name: station.name });

  function openStation(): void {
    selectStation(station.id);
    router.navigate('/');
  }

  const header = (
    <Row gap="md">
      <IconTile icon="gas-station-outline" size={48} />
      <Column flex={1}>
        <Text variant="heading" heading={!isCompact} numberOfLines={3}>
          {station.name}
        </Text>
        <Text variant="small" tone="secondary">
          {station.currency}
        </Text>
      </Column>
    </Row>
  );
  const statusRow = (
    <KeyValueRow
      label={t('card.today')}
      value={<BalanceStatusBadge balance={todayBalance} />}
    />
  );

  if (isCompact) {
    return (
      <Column gap="sm">
        <Row gap="sm">
          <Touchable
            aria-label={openLabel}
            onPress={openStation}
            style={{ flex: 1 }}
          >
            {header}
          </Touchable>
          <IconButton
            variant="secondary"
            icon="pencil-outline"
            label={editLabel}
            onPress={onEdit}
          />
        </Row>
        {statusRow}
      </Column>
    );
  }
  return (
    <Column gap="md">
      {header}
      {statusRow}
      <Row gap="sm" wrap>
        <Button
          variant="tinted"
          label={t('card.open')}
          aria-label={openLabel}
          onPress={openStation}
          style={{ flexGrow: 1 }}
        />
        <Button
          variant="secondary"
          label={t('common:actions.edit')}
          aria-label={editLabel}
          onPress={onEdit}
          style={{ flexGrow: 1 }}
        />
      </Row>
    </Column>
  );
}
