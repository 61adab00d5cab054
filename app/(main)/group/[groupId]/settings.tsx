export { GroupSettingsScreen as default } from '@/screens/GroupSettingsScreen';
