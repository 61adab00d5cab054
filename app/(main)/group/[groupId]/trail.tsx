export { TrailScreen as default } from '@/features/motivation/trail/TrailScreen';
