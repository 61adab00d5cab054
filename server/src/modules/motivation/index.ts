export { getAchievements, storeGroupAchievements } from './achievements';
export { deleteExpiredCheers, selectCheers } from './cheerInbox';
export { listWeekAwards, saveErasedAwards } from './erasedAwards';
export { registerMotivationRoutes } from './routes';
export { anonymizeTrailSteps } from './trailChanges';
export { getTrailState } from './trailState';
export { eraseMotivationData, exportMotivationData } from './userData';
