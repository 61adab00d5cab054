export { InviteScreen as default } from '@/features/groups/invite/InviteScreen';
