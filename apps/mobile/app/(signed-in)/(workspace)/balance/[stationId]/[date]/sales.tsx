export { SalesStepScreen as default } from '@/features/balance/screens/SalesStepScreen';
