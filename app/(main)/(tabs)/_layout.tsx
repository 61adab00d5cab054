export { HomeLayout as default } from '@/screens/layouts/HomeLayout';
