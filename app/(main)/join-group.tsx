export { JoinGroupScreen as default } from '@/features/groups/invite/JoinGroupScreen';
