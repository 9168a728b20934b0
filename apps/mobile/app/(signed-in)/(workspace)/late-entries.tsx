export { LateEntriesScreen as default } from '@/features/sync/screens/LateEntriesScreen';
