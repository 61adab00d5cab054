export { JourneyListScreen as default } from '@/features/weight/JourneyListScreen';
