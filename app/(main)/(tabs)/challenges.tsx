export { ChallengesScreen as default } from '@/features/challenges/ChallengesScreen';
