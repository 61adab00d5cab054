export { ExportScreen as default } from '@/features/profile/ExportScreen';
