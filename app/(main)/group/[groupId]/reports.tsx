export { ReviewInboxScreen as default } from '@/screens/ReviewInboxScreen';
