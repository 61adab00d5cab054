export { EmailScreen as default } from '@/features/onboarding/EmailScreen';
