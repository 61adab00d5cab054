export { CreateGroupScreen as default } from '@/screens/CreateGroupScreen';
