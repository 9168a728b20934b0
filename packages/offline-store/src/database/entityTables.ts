import type { Entity, RecordByEntity } from '@forecount/domain';

import * as schema from './schema';

export const entityTables = {
  organisation: schema.organisations,
  membership: schema.memberships,
  userProfile: schema.userProfiles,
  station: schema.stations,
  team: schema.teams,
  product: schema.products,
  priceChange: schema.priceChanges,
  nozzle: schema.nozzles,
  tank: schema.tanks,
  customer: schema.customers,
  balance: schema.balances,
  saleLine: schema.saleLines,
  stockLine: schema.stockLines,
  meterReading: schema.meterReadings,
  fuelPayment: schema.fuelPayments,
  cashMovement: schema.cashMovements,
  shift: schema.shifts,
  customerPayment: schema.customerPayments,
  expense: schema.expenses,
  stockReceipt: schema.stockReceipts,
  stockCost: schema.stockCosts,
  balanceEvent: schema.balanceEvents,
} satisfies { [E in Entity]: { $inferSelect: RecordByEntity[E] } };
