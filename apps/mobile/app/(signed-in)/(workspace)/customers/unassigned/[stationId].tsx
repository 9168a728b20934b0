export { UnassignedCreditScreen as default } from '@/features/customers/screens/UnassignedCreditScreen';
