import { goalRoutes } from '@wayfellow/core/contracts/goals';
import type { FastifyInstance } from 'fastify';
import { addRoute } from '../../addRoute';
import type { ServerContext } from '../../context';
import { getStepGoal } from './readGoals';

export function registerGoalRoutes(app: FastifyInstance, { db }: ServerContext): void {
  addRoute(app, goalRoutes.getStepGoal, ({ viewer }) => getStepGoal(db, viewer.id, viewer.today));
}
