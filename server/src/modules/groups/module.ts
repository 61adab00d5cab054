import { eq, sql } from 'drizzle-orm';
import type { ServerModule } from '../../context';
import { registerAppLinks } from './appLinks';
import { eraseMemberships } from './endMembership';
import { registerInvitePage } from './invitePage';
import { registerGroupRoutes } from './routes';
import { groups, memberships } from './tables';

export const groupsModule: ServerModule = {
  async register(app, context) {
    registerGroupRoutes(app, context);
    registerAppLinks(app, context.settings);
    await app.register((scope) => registerInvitePage(scope, context));
  },
  exportUserData: async ({ db }, userId) => ({
    memberships: await db
      .select({
        groupId: memberships.groupId,
        // A former member has no access to the group, and so none to its current name.
        groupName: sql`case when ${memberships.status} = 'active' then ${groups.name} end`,
        role: memberships.role,
        status: memberships.status,
        joinedAt: memberships.joinedAt,
      })
      .from(memberships)
      .innerJoin(groups, eq(groups.id, memberships.groupId))
      .where(eq(memberships.userId, userId))
      .orderBy(memberships.joinedAt),
  }),
  eraseUserData: eraseMemberships,
};
