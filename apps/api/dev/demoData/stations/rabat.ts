import { STAFF } from '../people';
import { createSeededId } from '../seededValues';
import type { DemoStation } from '../types';
import { defineMeteredFuel } from './equipment';

/** Uses every optional feature. Its diesel has a steady loss below the daily tolerance. */
export const RABAT: DemoStation = {
  id: createSeededId('Rabat', 1),
  name: 'Rabat Sud',
  currency: 'MAD',
  timezone: 'Africa/Casablanca',
  enabledFeatures: ['cash_movements', 'shifts', 'credit_customers'],
  extraPaymentMethods: ['mobile_money', 'cheque'],
  manager: STAFF.manager,
  teams: [
    {
      id: createSeededId('Rabat/team', 0),
      name: 'Morning',
      clerk: STAFF.morningClerk,
      startTime: '06:00',
      endTime: '13:55',
    },
    {
      id: createSeededId('Rabat/team', 1),
      name: 'Evening',
      clerk: STAFF.eveningClerk,
      startTime: '14:00',
      endTime: '21:55',
    },
  ],
  products: [
    {
      ...defineMeteredFuel({
        stationName: 'Rabat',
        name: 'Diesel',
        sortIndex: 0,
        pumpNumbers: [1, 2, 3, 4],
        tankCapacity: 30_000,
        tankHeightCm: 250,
      }),
      unitPrice: 1095,
      dailyQuantity: 3600,
      priceChanges: [
        { daysAgo: 54, unitPrice: 1108 },
        { daysAgo: 5, time: '12:00', unitPrice: 1125 },
        { daysAgo: -3, unitPrice: 1140 },
      ],
      stock: {
        unitCost: 1022,
        lowStockThreshold: 6000,
        deliveryQuantity: 16_000,
        maxQuantity: 26_000,
        finalQuantity: 18_600,
        dailyLoss: 28,
      },
    },
    {
      ...defineMeteredFuel({
        stationName: 'Rabat',
        name: 'Unleaded 95',
        sortIndex: 1,
        pumpNumbers: [5, 6],
        tankCapacity: 15_000,
        tankHeightCm: 200,
      }),
      unitPrice: 1298,
      dailyQuantity: 1100,
      priceChanges: [{ daysAgo: 38, unitPrice: 1315 }],
      stock: {
        unitCost: 1192,
        lowStockThreshold: 3000,
        deliveryQuantity: 8000,
        maxQuantity: 13_000,
        finalQuantity: 5900,
        lossByDaysAgo: { 22: 110 },
      },
    },
    {
      id: createSeededId('Rabat/product', 2),
      name: 'Engine oil',
      category: 'lubricant',
      unit: 'can',
      unitPrice: 9500,
      dailyQuantity: 7,
      stock: {
        unitCost: 6800,
        lowStockThreshold: 12,
        deliveryQuantity: 72,
        maxQuantity: 96,
        finalQuantity: 54,
      },
    },
  ],
  fuelPayments: [
    { paymentMethod: 'card', sharePct: 20 },
    { paymentMethod: 'mobile_money', sharePct: 5 },
  ],
  expenses: [
    { category: 'other', note: 'Staff meals', amount: 20_000, intervalDays: 2 },
    {
      category: 'supplies',
      note: 'Gloves and paper towels',
      amount: 26_000,
      intervalDays: 5,
    },
    {
      category: 'maintenance',
      note: 'Nozzle service',
      amount: 95_000,
      intervalDays: 17,
    },
    {
      category: 'utilities',
      note: 'Electricity',
      amount: 280_000,
      intervalDays: 29,
    },
    {
      category: 'salaries',
      note: 'Weekly wages',
      amount: 520_000,
      intervalDays: 7,
    },
  ],
  customers: [
    {
      id: createSeededId('Rabat/customer', 0),
      name: 'Transports Bouregreg',
      note: 'Six trucks, pays monthly',
      creditLimit: 4_000_000,
      purchase: { amount: 240_000, intervalDays: 2 },
      payment: { amount: 3_000_000, intervalDays: 29, method: 'cheque' },
    },
    {
      id: createSeededId('Rabat/customer', 1),
      name: 'Taxis Agdal',
      note: '',
      creditLimit: 1_000_000,
      purchase: { amount: 90_000, intervalDays: 3 },
      payment: { amount: 320_000, intervalDays: 14, method: 'cash' },
    },
    {
      id: createSeededId('Rabat/customer', 2),
      name: 'BTP Chellah',
      note: 'Ask for a signed voucher',
      creditLimit: 2_500_000,
      openingDebt: { amount: 650_000, daysAgo: 120 },
      purchase: { amount: 180_000, intervalDays: 5 },
      payment: { amount: 400_000, intervalDays: 50, method: 'cheque' },
    },
    {
      id: createSeededId('Rabat/customer', 3),
      name: 'École Al Manar',
      note: 'School buses',
      creditLimit: null,
      purchase: { amount: 70_000, intervalDays: 7 },
      payment: { amount: 230_000, intervalDays: 29, method: 'mobile_money' },
    },
  ],
  cashShortageByDaysAgo: {
    2: 5000,
    8: 15_000,
    15: -2000,
    24: 10_000,
    47: 8000,
  },
};
