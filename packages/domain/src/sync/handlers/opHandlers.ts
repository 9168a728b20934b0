import type { PushEntity } from '../../records/entityNames';
import type { OpHandler } from '../opContext';
import { handleBalanceOp } from './balance';
import { handleBalanceEventOp } from './balanceEvent';
import { handleCashMovementOp } from './cashMovement';
import { handleCustomerOp } from './customer';
import { handleCustomerPaymentOp } from './customerPayment';
import { handleExpenseOp } from './expense';
import { handleFuelPaymentOp } from './fuelPayment';
import { handleMeterReadingOp } from './meterReading';
import { handleNozzleOp } from './nozzle';
import { handlePriceChangeOp } from './priceChange';
import { handleProductOp } from './product';
import { handleSaleLineOp } from './saleLine';
import { handleShiftOp } from './shift';
import { handleStationOp } from './station';
import { handleStockCostOp } from './stockCost';
import { handleStockLineOp } from './stockLine';
import { handleStockReceiptOp } from './stockReceipt';
import { handleTankOp } from './tank';
import { handleTeamOp } from './team';

export const opHandlers: Record<PushEntity, OpHandler> = {
  balance: handleBalanceOp,
  balanceEvent: handleBalanceEventOp,
  cashMovement: handleCashMovementOp,
  customer: handleCustomerOp,
  customerPayment: handleCustomerPaymentOp,
  expense: handleExpenseOp,
  fuelPayment: handleFuelPaymentOp,
  meterReading: handleMeterReadingOp,
  nozzle: handleNozzleOp,
  priceChange: handlePriceChangeOp,
  product: handleProductOp,
  saleLine: handleSaleLineOp,
  shift: handleShiftOp,
  station: handleStationOp,
  stockCost: handleStockCostOp,
  stockLine: handleStockLineOp,
  stockReceipt: handleStockReceiptOp,
  tank: handleTankOp,
  team: handleTeamOp,
};
