export { ExpensesStepScreen as default } from '@/features/balance/screens/ExpensesStepScreen';
