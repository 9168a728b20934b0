import type {
  CalibrationRow,
  ExpenseCategory,
  ExtraPaymentMethod,
  FuelPayment,
  PaymentMethod,
  ProductCategory,
  Role,
  StationFeature,
} from '@forecount/domain';

// Amounts, prices and costs are in minor units.

export interface DemoPerson {
  /** The subject of the dev issuer's identity tokens. */
  subject: string;
  name: string;
  email: string;
  role: Role;
}

export interface DemoStock {
  unitCost: number;
  lowStockThreshold: number;
  deliveryQuantity: number;
  maxQuantity: number;
  /** Stock on hand today. */
  finalQuantity: number;
  dailyLoss?: number;
  lossByDaysAgo?: Record<number, number>;
}

export interface DemoPriceChange {
  /** Negative for a scheduled change. */
  daysAgo: number;
  time?: string;
  unitPrice: number;
}

export interface DemoProduct {
  id: string;
  name: string;
  category: ProductCategory;
  unit: string;
  unitPrice: number;
  dailyQuantity: number;
  /** Absent for a service. */
  stock?: DemoStock;
  /** Oldest first. */
  priceChanges?: DemoPriceChange[];
  nozzles?: { id: string; name: string; initialReading: number }[];
  tank?: {
    id: string;
    name: string;
    capacity: string;
    calibrationTable: CalibrationRow[];
  };
  draftSales?: { quantity: number; paymentMethod: PaymentMethod }[];
}

export interface DemoExpense {
  category: ExpenseCategory;
  note: string;
  amount: number;
}

export interface Recurrence {
  amount: number;
  intervalDays: number;
}

export interface DemoCustomer {
  id: string;
  name: string;
  note: string;
  creditLimit: number | null;
  openingDebt?: { amount: number; daysAgo: number };
  purchase: Recurrence;
  payment: Recurrence & { method: Exclude<PaymentMethod, 'credit'> };
}

export interface DemoStation {
  id: string;
  name: string;
  currency: string;
  timezone: string;
  enabledFeatures: StationFeature[];
  extraPaymentMethods: ExtraPaymentMethod[];
  manager: DemoPerson;
  /** With the shifts feature, each team works one shift a day, in this order. */
  teams: {
    id: string;
    name: string;
    clerk: DemoPerson;
    startTime: string;
    endTime: string;
  }[];
  products: DemoProduct[];
  /** Non-cash parts of the metered sales. */
  fuelPayments: {
    paymentMethod: FuelPayment['paymentMethod'];
    sharePct: number;
  }[];
  expenses: (DemoExpense & Recurrence)[];
  customers: DemoCustomer[];
  /** Negative for a surplus. */
  cashShortageByDaysAgo: Record<number, number>;
  skippedDaysAgo?: number;
}
