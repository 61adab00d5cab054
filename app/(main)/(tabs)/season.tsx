export { SeasonScreen as default } from '@/features/seasons/SeasonScreen';
