import { eq } from 'drizzle-orm';
import type { ServerModule } from '../../context';
import { toGoal, toWeighIn } from './records';
import { registerWeightRoutes } from './routes';
import { weighIns, weightGoals } from './tables';

export const weightModule: ServerModule = {
  register: registerWeightRoutes,
  async exportUserData({ db }, userId) {
    const goalRows = await db
      .select()
      .from(weightGoals)
      .where(eq(weightGoals.userId, userId))
      .orderBy(weightGoals.startDate);
    const weighInRows = await db
      .select()
      .from(weighIns)
      .where(eq(weighIns.userId, userId))
      .orderBy(weighIns.date);
    return { weightGoals: goalRows.map(toGoal), weighIns: weighInRows.map(toWeighIn) };
  },
  async eraseUserData(_context, { tx, userId }) {
    await tx.delete(weightGoals).where(eq(weightGoals.userId, userId));
  },
};
