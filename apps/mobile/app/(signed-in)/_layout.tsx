export { SignedInLayout as default } from '@/navigation/SignedInLayout';
