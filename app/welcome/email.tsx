export { EmailScreen as default } from '@/screens/EmailScreen';
