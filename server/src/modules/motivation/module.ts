import { DAY_MS } from '@wayfellow/core/dates';
import { CHEER_RETENTION_DAYS } from '@wayfellow/core/motivation/cheers';
import { and, eq, lt, not, or, sql } from 'drizzle-orm';
import type { ServerModule } from '../../context';
import { registerMotivationRoutes } from './routes';
import { cheers } from './tables';
import { anonymizeTrailSteps } from './trailChanges';

export const motivationModule: ServerModule = {
  register(app, context) {
    registerMotivationRoutes(app, context);
    context.events.subscribe('cheer.received', ({ groupId, userId }) =>
      context.sockets.sendToUser(userId, { type: 'cheer.received', data: { groupId } }),
    );
  },
  // Holds nothing about the other member: not their id, nor whether they saw the cheer.
  exportUserData: async ({ db }, userId) => ({
    cheers: await db
      .select({
        groupId: cheers.groupId,
        direction: sql`case when ${eq(cheers.senderId, userId)} then 'sent' else 'received' end`,
        sentAt: cheers.sentAt,
      })
      .from(cheers)
      .where(
        or(eq(cheers.senderId, userId), and(eq(cheers.recipientId, userId), not(cheers.hidden))),
      )
      .orderBy(cheers.sentAt),
  }),
  async eraseUserData(_context, { tx, userId }) {
    await anonymizeTrailSteps(tx, userId);
    await tx.delete(cheers).where(or(eq(cheers.senderId, userId), eq(cheers.recipientId, userId)));
  },
  async sweep({ db, clock }) {
    const oldestSentAt = new Date(clock.now() - CHEER_RETENTION_DAYS * DAY_MS);
    await db.delete(cheers).where(lt(cheers.sentAt, oldestSentAt));
  },
};
