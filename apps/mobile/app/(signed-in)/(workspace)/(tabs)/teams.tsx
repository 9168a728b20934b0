export { TeamsScreen as default } from '@/features/teams/screens/TeamsScreen';
