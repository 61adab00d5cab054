export { MyWeightScreen as default } from '@/screens/MyWeightScreen';
