export { MainLayout as default } from '@/screens/layouts/MainLayout';

// A screen opened by a link gets Home underneath it.
export const unstable_settings = { anchor: '(tabs)' };
