export { ChooseTrailScreen as default } from '@/features/motivation/trail/ChooseTrailScreen';
