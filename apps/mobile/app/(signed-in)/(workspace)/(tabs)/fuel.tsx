export { FuelScreen as default } from '@/features/fuel/screens/FuelScreen';
