export { BlockedScreen as default } from '@/screens/BlockedScreen';
