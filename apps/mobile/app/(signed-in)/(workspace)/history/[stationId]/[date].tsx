export { BalanceDetailScreen as default } from '@/features/history/screens/BalanceDetailScreen';
