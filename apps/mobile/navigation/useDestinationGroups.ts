import { hasPermission, isActiveFuel } from '@forecount/domain';
import type { QueryContext } from '@forecount/offline-store';

import { useMember } from '@/workspace/useMember';
import { useCurrentStation } from '@/workspace/useStations';
import { useStoreQuery } from '@/workspace/useStoreQuery';

import {
  type Destination,
  DESTINATIONS,
  type Section,
  SECTIONS,
} from './destinations';

interface DestinationGroup {
  section: Section;
  destinations: Destination[];
}

async function hasFuelProduct(
  { reader }: QueryContext,
  stationId: string,
): Promise<boolean> {
  const products = await reader.findRecords('product', {
    type: 'stations',
    stationIds: [stationId],
  });
  return products.some(isActiveFuel);
}

/** Groups the destinations that the member's role and the current station offer. */
export function useDestinationGroups({
  excludeBottomTabs = false,
} = {}): DestinationGroup[] {
  const member = useMember();
  const station = useCurrentStation();
  const { data: sellsFuel = false } = useStoreQuery({
    queryKey: ['hasFuelProduct', station?.id],
    topics: ['product'],
    read: async (context) =>
      station !== null && hasFuelProduct(context, station.id),
    keepsPreviousData: true,
  });
  const hasCustomers =
    station?.enabledFeatures.includes('credit_customers') ?? false;

  const destinations = DESTINATIONS.filter(
    ({ id, permission, isBottomTab }) =>
      !(excludeBottomTabs && isBottomTab) &&
      (!permission || hasPermission(member, permission)) &&
      (id !== 'fuel' || sellsFuel) &&
      (id !== 'customers' || hasCustomers),
  );
  return SECTIONS.map((section) => ({
    section,
    destinations: destinations.filter(
      (destination) => destination.section === section,
    ),
  })).filter((group) => group.destinations.length > 0);
}
