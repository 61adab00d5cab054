export { OnboardingLayout as default } from '@/features/onboarding/OnboardingLayout';

export const unstable_settings = { anchor: 'index' };
