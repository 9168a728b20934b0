import { router } from 'expo-router';

export function openProductDetail(productId: string): void {
  router.push(`/products/${productId}`);
}
