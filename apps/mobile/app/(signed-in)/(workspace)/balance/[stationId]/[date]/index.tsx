export { ResumeScreen as default } from '@/features/balance/screens/ResumeScreen';
