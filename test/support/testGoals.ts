import { goalRoutes } from '@wayfellow/core/contracts/goals';
import type { TestUser } from './testUsers';

export function setStepGoal(user: TestUser, steps: number) {
  return user.call(goalRoutes.setStepGoal, { body: { steps } });
}

export function setAbsence(user: TestUser, firstDate: string, lastDate = firstDate) {
  return user.call(goalRoutes.setAbsence, { body: { firstDate, lastDate } });
}
