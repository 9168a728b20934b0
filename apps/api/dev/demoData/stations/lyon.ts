import { STAFF } from '../people';
import { createSeededId } from '../seededValues';
import type { DemoStation } from '../types';
import { defineMeteredFuel } from './equipment';

/** Uses nozzles and tanks without shifts, and prices with a fraction of a cent. */
export const LYON: DemoStation = {
  id: createSeededId('Lyon', 2),
  name: 'Lyon Est',
  currency: 'EUR',
  timezone: 'Europe/Paris',
  enabledFeatures: [],
  extraPaymentMethods: [],
  manager: STAFF.lyonManager,
  teams: [],
  products: [
    {
      ...defineMeteredFuel({
        stationName: 'Lyon',
        name: 'Gazole',
        sortIndex: 0,
        pumpNumbers: [1, 2],
        tankCapacity: 30_000,
        tankHeightCm: 250,
      }),
      unitPrice: 168.9,
      dailyQuantity: 2400,
      priceChanges: [{ daysAgo: 30, unitPrice: 171.9 }],
      stock: {
        unitCost: 157,
        lowStockThreshold: 5000,
        deliveryQuantity: 15_000,
        maxQuantity: 26_000,
        finalQuantity: 14_200,
        lossByDaysAgo: { 35: 190 },
      },
    },
    {
      ...defineMeteredFuel({
        stationName: 'Lyon',
        name: 'SP95-E10',
        sortIndex: 1,
        pumpNumbers: [3, 4],
        tankCapacity: 20_000,
        tankHeightCm: 220,
      }),
      unitPrice: 178.9,
      dailyQuantity: 1500,
      stock: {
        unitCost: 165,
        lowStockThreshold: 3000,
        deliveryQuantity: 10_000,
        maxQuantity: 17_000,
        finalQuantity: 12_800,
      },
    },
    {
      id: createSeededId('Lyon/product', 2),
      name: 'AdBlue 10 L',
      category: 'shop',
      unit: 'can',
      unitPrice: 1490,
      dailyQuantity: 6,
      stock: {
        unitCost: 920,
        lowStockThreshold: 10,
        deliveryQuantity: 60,
        maxQuantity: 80,
        finalQuantity: 37,
      },
    },
  ],
  fuelPayments: [{ paymentMethod: 'card', sharePct: 72 }],
  expenses: [
    {
      category: 'supplies',
      note: 'Gants et essuie-mains',
      amount: 4500,
      intervalDays: 4,
    },
    {
      category: 'maintenance',
      note: 'Entretien des pompes',
      amount: 18_000,
      intervalDays: 16,
    },
    {
      category: 'utilities',
      note: 'Électricité',
      amount: 42_000,
      intervalDays: 29,
    },
  ],
  customers: [],
  cashShortageByDaysAgo: { 7: 1000, 44: 2350 },
  skippedDaysAgo: 12,
};
