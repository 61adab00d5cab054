export { HomeLayout as default } from '@/features/shell/HomeLayout';
