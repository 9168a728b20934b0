import type { EntityManager } from 'typeorm';

import type { Dependencies } from '../../src/dependencies';
import { createOrganisation } from '../../src/features/organisations/organisations.service';
import { recordEntities } from '../../src/features/sync/entities';
import { deleteOrganisationData } from '../../src/features/sync/storage/organisationTransaction';
import { createRecordReader } from '../../src/features/sync/storage/recordReader';
import {
  buildApprovals,
  buildClosingEntries,
  buildHandovers,
  reviewPastDays,
} from './closingEntries';
import { addDemoStaff, createDemoUsers } from './demoMembers';
import { createDemoPusher } from './demoPusher';
import {
  buildSalesEntries,
  buildStockEntries,
  buildTodayDraft,
} from './draftEntries';
import { OWNER } from './people';
import { DEMO_STATIONS } from './stations';
import { CASABLANCA } from './stations/casablanca';
import { buildStationSetup } from './stationSetup';

const ORGANISATION_NAME = 'Atlas Énergie';
const SEED_LOCK_ID = 2;

async function writeDemoData(
  dependencies: Dependencies,
  now: Date,
): Promise<void> {
  const getUserId = await createDemoUsers(dependencies);
  const { organisation } = await createOrganisation(
    { ...dependencies, userId: getUserId(OWNER) },
    { name: ORGANISATION_NAME },
  );
  const pushEntries = createDemoPusher(
    dependencies,
    organisation.id,
    getUserId,
  );
  const reader = createRecordReader(
    dependencies.dataSource.manager,
    organisation.id,
  );

  await pushEntries(
    DEMO_STATIONS.map((station) => buildStationSetup(station, now)),
  );
  await addDemoStaff(dependencies, organisation.id, getUserId);
  for (const station of DEMO_STATIONS) {
    await pushEntries(buildSalesEntries(station, now, getUserId));
    await pushEntries(buildStockEntries(station, now));
    const days = await reviewPastDays(reader, station, now);
    await pushEntries(days.flatMap((day) => buildHandovers(day, getUserId)));
    await pushEntries(days.flatMap((day) => buildClosingEntries(day, now)));
    await pushEntries(buildApprovals(days, now));
  }
  await pushEntries([buildTodayDraft(now)]);
}

/** The draft's expenses are written last, and their ids do not depend on the date. */
function isSeeded(manager: EntityManager, now: Date): Promise<boolean> {
  const conditions = buildTodayDraft(now).edits.map(({ recordId }) => ({
    id: recordId,
  }));
  return manager.existsBy(recordEntities.expense, conditions);
}

/** Adds the demo organisation unless it exists. It replaces the result of an interrupted run. */
export async function seedDemoData(dependencies: Dependencies): Promise<void> {
  const { manager } = dependencies.dataSource;
  const now = dependencies.getCurrentTime();
  // The transaction only holds the lock that serialises instances that start together.
  await manager.transaction(async (lockManager) => {
    await lockManager.query('SELECT pg_advisory_xact_lock($1)', [SEED_LOCK_ID]);
    if (await isSeeded(manager, now)) {
      return;
    }
    for (const { organisationId } of await manager.findBy(
      recordEntities.station,
      { id: CASABLANCA.id },
    )) {
      await deleteOrganisationData(manager, organisationId);
    }
    await writeDemoData(dependencies, now);
  });
}
