export { selectCurrentStreak } from './currentStreak';
export { rankMembers } from './leaderboard';
export { getRescoreLocks, rescoreMemberWeek } from './rescore';
export { registerScoreRoutes } from './routes';
export { eraseScores, exportScores } from './userData';
