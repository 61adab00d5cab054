export { eraseEntries, eraseWeighIn } from './eraseEntries';
export { listJourneyTotals } from './journeyTotals';
export { getHistoryLocks, getJourneyLocks } from './journeys';
export { registerWeightRoutes } from './routes';
export {
  eraseJourney,
  eraseUnusedGoals,
  eraseWeights,
  exportOwnWeights,
  listWeightKeys,
} from './userData';
