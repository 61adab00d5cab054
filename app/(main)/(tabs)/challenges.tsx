export { ChallengesScreen as default } from '@/screens/ChallengesScreen';
