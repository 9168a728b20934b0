export { StockStepScreen as default } from '@/features/balance/screens/StockStepScreen';
