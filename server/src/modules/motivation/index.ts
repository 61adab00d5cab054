export { updateGroupBadges } from './badges';
export { deleteExpiredCheers } from './cheerInbox';
export { registerMotivationRoutes } from './routes';
export { anonymizeTrailSteps } from './trailChanges';
export { getTrailState } from './trailState';
export { eraseMotivationData, exportMotivationData } from './userData';
