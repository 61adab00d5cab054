export { listJourneyTotals } from './journeyTotals';
export { getJourneyLocks } from './journeys';
export { registerWeightRoutes } from './routes';
export { eraseJourney, eraseUnusedGoals, eraseWeights, exportOwnWeights } from './userData';
export { eraseWeighIn } from './weighIns';
