export { JourneyScreen as default } from '@/features/weight/JourneyScreen';
