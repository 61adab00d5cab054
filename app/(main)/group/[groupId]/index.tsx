export { GroupScreen as default } from '@/screens/GroupScreen';
