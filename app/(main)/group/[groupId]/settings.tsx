export { GroupSettingsScreen as default } from '@/features/groups/settings/GroupSettingsScreen';
