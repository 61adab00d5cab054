export { SignInCodeScreen as default } from '@/features/onboarding/SignInCodeScreen';
