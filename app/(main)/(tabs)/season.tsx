export { SeasonScreen as default } from '@/screens/SeasonScreen';
