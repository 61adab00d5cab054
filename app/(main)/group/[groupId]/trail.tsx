export { TrailScreen as default } from '@/screens/TrailScreen';
