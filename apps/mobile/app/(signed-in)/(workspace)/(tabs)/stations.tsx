export { StationsScreen as default } from '@/features/stations/screens/StationsScreen';
