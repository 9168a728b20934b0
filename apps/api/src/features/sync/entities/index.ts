import type { Entity, RecordByEntity } from '@forecount/domain';

import { BalanceEntity } from './balance.entity';
import { BalanceEventEntity } from './balanceEvent.entity';
import { CashMovementEntity } from './cashMovement.entity';
import { ChangeCounterEntity } from './changeCounter.entity';
import { CommitEntity } from './commit.entity';
import { CustomerEntity } from './customer.entity';
import { CustomerPaymentEntity } from './customerPayment.entity';
import { DeletedOrganisationEntity } from './deletedOrganisation.entity';
import { ExpenseEntity } from './expense.entity';
import { FuelPaymentEntity } from './fuelPayment.entity';
import { MemberSyncEntity } from './memberSync.entity';
import { MembershipEntity } from './membership.entity';
import { MeterReadingEntity } from './meterReading.entity';
import { NozzleEntity } from './nozzle.entity';
import { OpResultEntity } from './opResult.entity';
import { OrganisationEntity } from './organisation.entity';
import { PriceChangeEntity } from './priceChange.entity';
import { ProductEntity } from './product.entity';
import { SaleLineEntity } from './saleLine.entity';
import { ShiftEntity } from './shift.entity';
import { StationEntity } from './station.entity';
import { StockCostEntity } from './stockCost.entity';
import { StockLineEntity } from './stockLine.entity';
import { StockReceiptEntity } from './stockReceipt.entity';
import { TankEntity } from './tank.entity';
import { TeamEntity } from './team.entity';
import { UserProfileEntity } from './userProfile.entity';

/** For reads only: a write needs a change number from runOrganisationTransaction. */
export const recordEntities = {
  organisation: OrganisationEntity,
  membership: MembershipEntity,
  userProfile: UserProfileEntity,
  station: StationEntity,
  team: TeamEntity,
  product: ProductEntity,
  priceChange: PriceChangeEntity,
  nozzle: NozzleEntity,
  tank: TankEntity,
  customer: CustomerEntity,
  stockReceipt: StockReceiptEntity,
  stockCost: StockCostEntity,
  balance: BalanceEntity,
  balanceEvent: BalanceEventEntity,
  saleLine: SaleLineEntity,
  stockLine: StockLineEntity,
  meterReading: MeterReadingEntity,
  fuelPayment: FuelPaymentEntity,
  cashMovement: CashMovementEntity,
  shift: ShiftEntity,
  customerPayment: CustomerPaymentEntity,
  expense: ExpenseEntity,
} satisfies { [E in Entity]: new () => RecordByEntity[E] };

export const syncEntities = [
  ...Object.values(recordEntities),
  ChangeCounterEntity,
  CommitEntity,
  DeletedOrganisationEntity,
  MemberSyncEntity,
  OpResultEntity,
];
