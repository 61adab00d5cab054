export { MyGoalScreen as default } from '@/screens/MyGoalScreen';
