import { STAFF } from '../people';
import { createSeededId } from '../seededValues';
import type { DemoExpense, DemoStation } from '../types';

/** It is missing at the first close, and added when the day is reopened. */
export const OMITTED_EXPENSE: DemoExpense = {
  category: 'maintenance',
  note: 'Compressor belt',
  amount: 45_000,
};
export const REOPENED_DAYS_AGO = 3;

export const DRAFT_EXPENSES: DemoExpense[] = [
  { category: 'maintenance', note: 'Pump 2 hose', amount: 85_000 },
  { category: 'utilities', note: 'Water', amount: 30_000 },
  { category: 'supplies', note: 'Till rolls', amount: 12_000 },
];

/** Uses no optional feature: quantities are typed. */
export const CASABLANCA: DemoStation = {
  id: createSeededId('Casablanca', 0),
  name: 'Casablanca Nord',
  currency: 'MAD',
  timezone: 'Africa/Casablanca',
  enabledFeatures: [],
  extraPaymentMethods: [],
  manager: STAFF.manager,
  teams: [
    {
      id: createSeededId('Casablanca/team'),
      name: 'Forecourt',
      clerk: STAFF.clerk,
      startTime: '07:00',
      endTime: '21:30',
    },
  ],
  products: [
    {
      id: createSeededId('Casablanca/product', 0),
      name: 'Diesel',
      category: 'fuel',
      unit: 'L',
      unitPrice: 1120,
      dailyQuantity: 2750,
      stock: {
        unitCost: 1032,
        lowStockThreshold: 5000,
        deliveryQuantity: 12_000,
        maxQuantity: 24_000,
        finalQuantity: 17_399.5,
        lossByDaysAgo: { 1: 184, 17: 142, 41: -156 },
      },
      draftSales: [
        { quantity: 2140.5, paymentMethod: 'cash' },
        { quantity: 860, paymentMethod: 'card' },
      ],
    },
    {
      id: createSeededId('Casablanca/product', 1),
      name: 'Unleaded 95',
      category: 'fuel',
      unit: 'L',
      unitPrice: 1310,
      dailyQuantity: 680,
      stock: {
        unitCost: 1195,
        lowStockThreshold: 3000,
        deliveryQuantity: 6000,
        maxQuantity: 10_000,
        finalQuantity: 2410,
        lossByDaysAgo: { 26: 68 },
      },
      draftSales: [{ quantity: 712, paymentMethod: 'cash' }],
    },
    {
      id: createSeededId('Casablanca/product', 2),
      name: 'Engine oil',
      category: 'lubricant',
      unit: 'can',
      unitPrice: 9500,
      dailyQuantity: 5,
      stock: {
        unitCost: 6800,
        lowStockThreshold: 10,
        deliveryQuantity: 60,
        maxQuantity: 72,
        finalQuantity: 4,
        lossByDaysAgo: { 9: 1 },
      },
      draftSales: [{ quantity: 6, paymentMethod: 'cash' }],
    },
    {
      id: createSeededId('Casablanca/product', 3),
      name: 'Gas bottle',
      category: 'gas',
      unit: 'unit',
      unitPrice: 5000,
      dailyQuantity: 17,
      stock: {
        unitCost: 4400,
        lowStockThreshold: 30,
        deliveryQuantity: 120,
        maxQuantity: 170,
        finalQuantity: 86,
      },
      draftSales: [{ quantity: 18, paymentMethod: 'cash' }],
    },
    {
      id: createSeededId('Casablanca/product', 4),
      name: 'Car wash',
      category: 'service',
      unit: 'wash',
      unitPrice: 4000,
      dailyQuantity: 11,
      draftSales: [{ quantity: 11, paymentMethod: 'cash' }],
    },
  ],
  fuelPayments: [],
  expenses: [
    {
      category: 'supplies',
      note: 'Cleaning products',
      amount: 18_000,
      intervalDays: 3,
    },
    { category: 'other', note: 'Staff meals', amount: 14_000, intervalDays: 2 },
    {
      category: 'maintenance',
      note: 'Pump filter change',
      amount: 70_000,
      intervalDays: 11,
    },
    {
      category: 'utilities',
      note: 'Electricity',
      amount: 210_000,
      intervalDays: 29,
    },
    {
      category: 'salaries',
      note: 'Weekly wages',
      amount: 360_000,
      intervalDays: 7,
    },
  ],
  customers: [],
  cashShortageByDaysAgo: {
    [REOPENED_DAYS_AGO]: OMITTED_EXPENSE.amount,
    6: 4080,
    19: 20_000,
    33: -5000,
    58: 12_000,
  },
};
