import type { Option } from '@forecount/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStations } from '@/workspace/useStations';
import { useWorkspace } from '@/workspace/WorkspaceContext';

import {
  listCurrencyOptions,
  listTimezoneOptions,
} from '../models/regionOptions';
import type { StationSettings } from '../models/stationForm';

interface RegionOptions {
  currencyOptions: Option[];
  timezoneOptions: Option[];
}

/** Builds the pickers' options once, with the values of suggestions and of the other stations first. */
export function useRegionOptions(
  suggestions: readonly StationSettings[],
): RegionOptions {
  const { t } = useTranslation('stations');
  const { store } = useWorkspace();
  const stations = useStations();

  const [options] = useState(() => {
    const sources = [...suggestions, ...stations];
    return {
      currencyOptions: listCurrencyOptions(
        sources.map(({ currency }) => currency),
        t('currencyNames', { returnObjects: true }),
      ),
      timezoneOptions: listTimezoneOptions(
        sources.map(({ timezone }) => timezone),
        t('timezoneNames', { returnObjects: true }),
        t('countryNames', { returnObjects: true }),
        store.clock.getTime(),
      ),
    };
  });
  return options;
}
