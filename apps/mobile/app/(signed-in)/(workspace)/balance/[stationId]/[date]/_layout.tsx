export { WizardLayout as default } from '@/features/balance/screens/WizardLayout';
