import { OptionPicker } from '@forecount/ui';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useCurrentStation,
  useSelectStation,
  useStations,
} from '@/workspace/useStations';

export function StationSwitcherSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const stations = useStations();
  const currentStation = useCurrentStation();
  const selectStation = useSelectStation();

  return (
    <OptionPicker
      title={t('stationSwitcher.title')}
      options={stations.map(({ id, name, currency }) => ({
        value: id,
        label: name,
        description: currency,
      }))}
      value={currentStation?.id ?? null}
      onChange={selectStation}
      onClose={onClose}
    />
  );
}
