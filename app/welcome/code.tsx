export { SignInCodeScreen as default } from '@/screens/SignInCodeScreen';
