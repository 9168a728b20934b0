import { router } from 'expo-router';

export function openCustomer(customerId: string): void {
  router.push(`/customers/${customerId}`);
}

export function openUnassignedCredit(stationId: string): void {
  router.push(`/customers/unassigned/${stationId}`);
}
