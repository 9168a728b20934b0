import {
  buildDeletion,
  buildStation,
  buildUpsert,
  STATION_ID,
} from '@forecount/domain/test/stationFixture';
import { expect, it } from 'vitest';

import { openStationStore } from '../../test/stationStore';
import { listTeams } from './listTeams';

function buildTeam(name: string) {
  return buildUpsert('team', { stationId: STATION_ID, name });
}

it('lists the teams that are not deleted, by name', async () => {
  const deletedTeam = buildTeam('Weekend');
  const { store } = await openStationStore(
    buildStation(),
    buildTeam('Night'),
    buildTeam('Morning'),
    deletedTeam,
    buildDeletion(deletedTeam),
  );

  const teams = await store.read(listTeams);

  expect(teams.map(({ name }) => name)).toEqual(['Morning', 'Night']);
});
