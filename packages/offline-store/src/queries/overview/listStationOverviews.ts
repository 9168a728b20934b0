import {
  compareAttentionLists,
  deriveBalanceId,
  getBusinessDate,
  type AttentionItem,
  type Balance,
  type Station,
} from '@forecount/domain';

import { getRecord } from '../getRecord';
import { listStations } from '../listStations';
import type { QueryContext } from '../queryContext';
import { getSetupStep, type SetupStep } from './getSetupStep';
import { listAttentionItems } from './listAttentionItems';

export interface StationOverview {
  station: Station;
  today: string;
  todayBalance: Balance | null;
  setupStep: SetupStep | null;
  attentionItems: AttentionItem[];
}

/** Lists the active stations at instant by their need of attention, then by name. */
export async function listStationOverviews(
  context: QueryContext,
  instant: Date,
): Promise<StationOverview[]> {
  const stations = await listStations(context);
  const overviews: StationOverview[] = [];
  for (const station of stations.filter(({ archived }) => !archived)) {
    const today = getBusinessDate(instant, station.timezone);
    const balanceId = deriveBalanceId(station.id, today);
    overviews.push({
      station,
      today,
      todayBalance: await getRecord(context, 'balance', balanceId),
      setupStep: await getSetupStep(context, station.id),
      attentionItems: await listAttentionItems(context, station.id, today),
    });
  }
  return overviews.sort((first, second) =>
    compareAttentionLists(first.attentionItems, second.attentionItems),
  );
}
