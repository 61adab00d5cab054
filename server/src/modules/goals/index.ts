export { updateGoalCheckpoint } from './checkpoint';
export { getGoalSchedule, getGoalStatus, getStepGoal } from './readGoals';
export { registerGoalRoutes } from './routes';
export { deleteAwayDays, insertAwayDays, saveDailySteps, saveStepGoal } from './saveGoals';
export { eraseGoals, exportGoals } from './userData';
