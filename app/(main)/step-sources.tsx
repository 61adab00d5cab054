export { StepSourcesScreen as default } from '@/screens/StepSourcesScreen';
