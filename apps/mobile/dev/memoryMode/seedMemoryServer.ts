import {
  createId,
  type ProductCategory,
  type RecordEdit,
} from '@forecount/domain';

import type { MemoryServer } from '../memoryServer';
import { TEST_LOGINS } from '../testLogins';

const CURRENCY = 'MAD';

const PRODUCTS: {
  name: string;
  category: ProductCategory;
  unit: string;
  unitPrice: string;
  initialStock: string;
}[] = [
  {
    name: 'Diesel',
    category: 'fuel',
    unit: 'L',
    unitPrice: '1120',
    initialStock: '12400',
  },
  {
    name: 'Engine oil',
    category: 'lubricant',
    unit: 'can',
    unitPrice: '9500',
    initialStock: '24',
  },
];

/** Adds one station with two products, and the owner, manager and clerk test logins. */
export async function seedMemoryServer(server: MemoryServer): Promise<void> {
  const owner = server.createUser(TEST_LOGINS.owner);
  const { organisation } = server.createOrganisation(owner.id, 'Atlas Énergie');
  const stationId = createId();
  await server.pushEdits(organisation.id, owner.id, [
    {
      entity: 'station',
      op: 'upsert',
      recordId: stationId,
      payload: {
        name: 'Casablanca Nord',
        currency: CURRENCY,
        timezone: 'Africa/Casablanca',
        varianceTolerancePct: '0.5',
        archived: false,
      },
    },
    ...PRODUCTS.map((product): RecordEdit => ({
      entity: 'product',
      op: 'upsert',
      recordId: createId(),
      payload: {
        ...product,
        stationId,
        currency: CURRENCY,
        lowStockThreshold: '0',
        archived: false,
      },
    })),
  ]);
  for (const role of ['manager', 'clerk'] as const) {
    server.addMember(organisation.id, server.createUser(TEST_LOGINS[role]).id, {
      role,
      stationIds: [stationId],
    });
  }
}
