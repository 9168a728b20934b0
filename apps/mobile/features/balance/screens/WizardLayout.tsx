import { BALANCE_CONTENT_ENTITIES, dateSchema } from '@forecount/domain';
import {
  getBalanceWorksheet,
  listCarriedFloatEdits,
  type BalanceWorksheet,
  type ChangeTopic,
} from '@forecount/offline-store';
import { TopBar } from '@forecount/ui';
import { router, Slot, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoPermissionScreen } from '@/components/PermissionGuard';
import { QueryBoundary } from '@/components/QueryBoundary';
import { ScreenFrame } from '@/components/ScreenFrame';
import { StationGuard } from '@/components/StationGuard';
import { NotFoundScreen } from '@/features/notFound/screens/NotFoundScreen';
import { useFormatters } from '@/formatting/useFormatters';
import { useFieldSchemas } from '@/forms/useFieldSchemas';
import { goBack } from '@/navigation/goBack';
import { useBusinessDate } from '@/workspace/useBusinessDate';
import { useMember } from '@/workspace/useMember';
import { useStoreQuery } from '@/workspace/useStoreQuery';

import { getStepHref } from '../balanceRoutes';
import { usePriceTime } from '../hooks/usePriceTime';
import { WizardContext, type Wizard } from '../hooks/useWizard';
import { createInputContext } from '../models/inputContext';
import { getWizardLock } from '../models/wizardLock';
import { useShiftSelection } from '../shifts/useShiftSelection';

const WORKSHEET_TOPICS: ChangeTopic[] = [
  ...BALANCE_CONTENT_ENTITIES,
  'balance',
  'customer',
  'membership',
  'nozzle',
  'priceChange',
  'product',
  'station',
  'stockReceipt',
  'tank',
];

/** Loads the day once for all four steps. */
export function WizardLayout(): ReactNode {
  const { stationId, date } = useLocalSearchParams<{
    stationId: string;
    date: string;
  }>();
  if (!dateSchema.safeParse(date).success) {
    return <NotFoundScreen />;
  }
  return (
    <StationGuard stationId={stationId}>
      {(station) => (
        <WorksheetLoader key={date} stationId={station.id} date={date} />
      )}
    </StationGuard>
  );
}

function WorksheetLoader({
  stationId,
  date,
}: {
  stationId: string;
  date: string;
}): ReactNode {
  const { formatDateTitle } = useFormatters();
  const query = useStoreQuery({
    queryKey: ['balanceWorksheet', stationId, date],
    topics: WORKSHEET_TOPICS,
    read: async (context) => ({
      worksheet: await getBalanceWorksheet(context, stationId, date),
      carriedFloatEdits: await listCarriedFloatEdits(context, stationId, date),
    }),
  });

  if (!query.data) {
    return (
      <ScreenFrame
        topBar={<TopBar title={formatDateTitle(date)} onClose={goBack} />}
      >
        <QueryBoundary query={query}>{() => null}</QueryBoundary>
      </ScreenFrame>
    );
  }
  const { worksheet } = query.data;
  return worksheet ? (
    <WizardProvider {...query.data} worksheet={worksheet} />
  ) : (
    <NoPermissionScreen />
  );
}

interface WizardProviderProps extends Pick<Wizard, 'carriedFloatEdits'> {
  worksheet: BalanceWorksheet;
}

function WizardProvider({
  worksheet,
  carriedFloatEdits,
}: WizardProviderProps): ReactNode {
  const { t } = useTranslation('balance');
  const { detail } = worksheet;
  const { station, businessDate } = detail;
  const member = useMember();
  const formatters = useFormatters();
  const fields = useFieldSchemas();
  const today = useBusinessDate(station);
  const [openedOn] = useState(today);
  const shiftSelection = useShiftSelection(detail);
  const priceTime = usePriceTime(worksheet, shiftSelection.shift);

  const wizard: Wizard = {
    ...worksheet,
    ...shiftSelection,
    member,
    carriedFloatEdits,
    priceTime,
    lock: getWizardLock(detail, member, { today, openedOn }),
    inputContext: createInputContext(t, formatters, fields, station.currency),
    openStep: (stepName) =>
      router.replace(getStepHref(station.id, businessDate, stepName)),
  };

  // A Slot mounts one step at a time, so unsaved input never has two forms.
  return (
    <WizardContext value={wizard}>
      <Slot />
    </WizardContext>
  );
}
