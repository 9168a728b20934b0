export { ReviewStepScreen as default } from '@/features/balance/screens/ReviewStepScreen';
