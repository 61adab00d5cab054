export { BadgesScreen as default } from '@/features/motivation/badges/BadgesScreen';
