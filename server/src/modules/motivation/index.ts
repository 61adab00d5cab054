export { deleteExpiredCheers } from './cheerInbox';
export { registerMotivationRoutes } from './routes';
export { anonymizeTrailSteps } from './trailChanges';
export { eraseCheers, exportCheers } from './userData';
