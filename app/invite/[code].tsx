export { InviteLinkScreen as default } from '@/features/groups/invite/InviteLinkScreen';
