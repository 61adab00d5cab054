export { MostImprovedScreen as default } from '@/features/motivation/improved/MostImprovedScreen';
