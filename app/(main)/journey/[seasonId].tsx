export { JourneyScreen as default } from '@/screens/JourneyScreen';
