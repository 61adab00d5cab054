export { StandingsScreen as default } from '@/screens/StandingsScreen';
