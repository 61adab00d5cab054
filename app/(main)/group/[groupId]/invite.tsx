export { InviteScreen as default } from '@/screens/InviteScreen';
