export { RecapScreen as default } from '@/screens/RecapScreen';
