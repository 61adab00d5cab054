export { MainLayout as default } from '@/features/shell/MainLayout';

// A screen opened by a link gets Home underneath it.
export const unstable_settings = { anchor: '(tabs)' };
