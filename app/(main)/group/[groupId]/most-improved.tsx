export { MostImprovedScreen as default } from '@/screens/MostImprovedScreen';
