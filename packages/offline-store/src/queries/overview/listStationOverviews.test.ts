import { addDays, createId } from '@forecount/domain';
import {
  buildDraft,
  buildSale,
  buildStation,
  MONDAY,
  STATION_ID,
  TUESDAY,
} from '@forecount/domain/test/stationFixture';
import { describe, expect, it } from 'vitest';

import { getDashboard, listStationOverviews } from '.';
import { buildClosedDay, openStationStore } from '../../../test/stationStore';

describe('listStationOverviews', () => {
  it('lists the active stations, those that need attention first', async () => {
    const { store } = await openStationStore(
      buildStation({ name: 'Airport' }, createId()),
      buildStation({ name: 'Harbour', archived: true }, createId()),
      buildDraft(MONDAY),
    );

    const overviews = await store.read(
      listStationOverviews,
      store.clock.getTime(),
    );

    expect(overviews.map(({ station }) => station.name)).toEqual([
      'North',
      'Airport',
    ]);
  });

  it('takes today from each station’s time zone', async () => {
    const { store } = await openStationStore(
      buildStation({ name: 'Tokyo', timezone: 'Asia/Tokyo' }, createId()),
    );

    const overviews = await store.read(
      listStationOverviews,
      new Date(`${MONDAY}T20:00:00Z`),
    );

    expect(overviews.map(({ today }) => today)).toEqual([MONDAY, TUESDAY]);
  });
});

describe('cost of the overview queries', { timeout: 60_000 }, () => {
  async function measureQueries(dayCount: number) {
    const dates = Array.from({ length: dayCount }, (_, index) =>
      addDays(MONDAY, index - dayCount),
    );
    const { store, connection } = await openStationStore(
      buildStation({ enabledFeatures: ['credit_customers'] }),
      ...dates.flatMap((date) => buildClosedDay(date, buildSale(date))),
      buildDraft(MONDAY),
    );
    const planSteps = await connection.explainStatements(async () => {
      await store.read(listStationOverviews, new Date(`${MONDAY}T12:00:00Z`));
      await store.read(getDashboard, STATION_ID, MONDAY);
    });
    return { planSteps, statementCount: connection.statements.length };
  }

  it('runs as many statements with ten times the history', async () => {
    const { statementCount } = await measureQueries(6);

    expect(await measureQueries(60)).toMatchObject({ statementCount });
  });

  it('scans no table that grows with the history', async () => {
    const { planSteps } = await measureQueries(2);

    expect(
      planSteps.filter((step) =>
        /^SCAN (?!stations|memberships|nozzles|products|customers|json_each)/.test(
          step,
        ),
      ),
    ).toEqual([]);
  });
});
