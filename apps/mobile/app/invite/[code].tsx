export { InviteLinkScreen as default } from '@/features/auth/screens/InviteLinkScreen';
