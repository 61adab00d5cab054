export { OnboardingLayout as default } from '@/screens/layouts/OnboardingLayout';

export const unstable_settings = { anchor: 'index' };
