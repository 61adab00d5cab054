export { ReviewInboxScreen as default } from '@/features/safety/ReviewInboxScreen';
