export { LiveSessionScreen as default } from '@/features/liveSession/LiveSessionScreen';
