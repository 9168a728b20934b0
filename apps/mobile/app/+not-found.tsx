export { NotFoundScreen as default } from '@/features/notFound/screens/NotFoundScreen';
