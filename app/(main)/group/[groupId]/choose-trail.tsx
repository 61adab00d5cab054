export { ChooseTrailScreen as default } from '@/screens/ChooseTrailScreen';
