export { RecapScreen as default } from '@/features/motivation/recap/RecapScreen';
