export { StandingsScreen as default } from '@/features/seasons/StandingsScreen';
