export { AcceptInviteScreen as default } from '@/features/auth/screens/AcceptInviteScreen';
