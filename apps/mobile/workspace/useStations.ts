import { canAccessStation, type Station } from '@forecount/domain';
import { useMemo } from 'react';

import {
  updatePreferences,
  usePreferences,
} from '@/preferences/usePreferences';

import { useMember } from './useMember';
import { useOrganisationRecords, useWorkspace } from './WorkspaceContext';

/** Lists the stations that the member can access, by name. */
export function useStations({ includeArchived = false } = {}): Station[] {
  const { stations } = useOrganisationRecords();
  const member = useMember();
  return useMemo(
    () =>
      stations.filter(
        (station) =>
          canAccessStation(member, station.id) &&
          (includeArchived || !station.archived),
      ),
    [stations, member, includeArchived],
  );
}

/** Finds an accessible station, archived or not. */
export function useStation(stationId: string | undefined): Station | null {
  const stations = useStations({ includeArchived: true });
  return stations.find((station) => station.id === stationId) ?? null;
}

/** Returns the station chosen in the switcher, else the first active one. */
export function useCurrentStation(): Station | null {
  const { workspaceId } = useWorkspace();
  const stations = useStations();
  const stationId = usePreferences(
    (state) => state.stationIdByWorkspaceId[workspaceId],
  );
  return (
    stations.find((station) => station.id === stationId) ?? stations[0] ?? null
  );
}

export function useSelectStation(): (stationId: string) => void {
  const { workspaceId } = useWorkspace();
  const stationIds = usePreferences((state) => state.stationIdByWorkspaceId);
  return (stationId) =>
    updatePreferences({
      stationIdByWorkspaceId: { ...stationIds, [workspaceId]: stationId },
    });
}
