export { JoinGroupScreen as default } from '@/screens/JoinGroupScreen';
