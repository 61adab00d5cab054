export { CreateGroupScreen as default } from '@/features/groups/create/CreateGroupScreen';
