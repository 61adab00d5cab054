export { InviteLinkScreen as default } from '@/screens/InviteLinkScreen';
