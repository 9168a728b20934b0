export { CreateOrganisationScreen as default } from '@/features/auth/screens/CreateOrganisationScreen';
