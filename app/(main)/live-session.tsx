export { LiveSessionScreen as default } from '@/screens/LiveSessionScreen';
