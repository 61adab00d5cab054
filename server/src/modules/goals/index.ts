export { updateGoalCheckpoint } from './checkpoint';
export { getGoalSchedule, getGoalStatus, getStepGoal, selectGoalHistory } from './readGoals';
export { registerGoalRoutes } from './routes';
export { deleteAwayDays, insertAwayDays, saveDailySteps, saveStepGoal } from './saveGoals';
export { eraseGoals, exportGoals } from './userData';
