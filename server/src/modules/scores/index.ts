export { buildChallenges } from './challenges';
export { selectCurrentStreak } from './currentStreak';
export { rankMembers } from './leaderboard';
export { isMemberStreak, selectMemberScores, type MemberScores } from './memberScores';
export { getRescoreLocks, rescoreMemberWeek } from './rescore';
export { registerScoreRoutes } from './routes';
export { eraseScores, exportScores } from './userData';
