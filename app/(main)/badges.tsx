export { BadgesScreen as default } from '@/screens/BadgesScreen';
