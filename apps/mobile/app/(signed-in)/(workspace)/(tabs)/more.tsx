export { MoreScreen as default } from '@/features/more/screens/MoreScreen';
