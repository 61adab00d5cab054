export { JourneyListScreen as default } from '@/screens/JourneyListScreen';
