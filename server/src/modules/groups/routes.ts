import { groupRoutes } from '@wayfellow/core/contracts/groups';
import type { FastifyInstance } from 'fastify';
import { addRoute } from '../../addRoute';
import type { ServerContext } from '../../context';
import { updateGroup } from './groupChanges';
import { extendInvite, regenerateInvite } from './invites';
import { transferOwnership } from './ownership';
import { previewInvite } from './previewInvite';
import { getGroup, listGroups, listMembers } from './queries';
import { getTargets, updateTargets } from './targets';

export function registerGroupRoutes(app: FastifyInstance, context: ServerContext): void {
  addRoute(app, groupRoutes.listGroups, async ({ viewer }) => ({
    groups: await listGroups(context, viewer.id),
  }));
  addRoute(app, groupRoutes.updateGroup, async ({ viewer, membership: { groupId }, body }) => {
    await updateGroup(context, { groupId, ownerId: viewer.id }, body);
    return getGroup(context, groupId, viewer.id);
  });
  addRoute(
    app,
    groupRoutes.regenerateInvite,
    async ({ viewer, membership: { groupId }, query }) => {
      await regenerateInvite(context, { groupId, ownerId: viewer.id }, query.replaces);
      return getGroup(context, groupId, viewer.id);
    },
  );
  addRoute(
    app,
    groupRoutes.transferOwnership,
    async ({ viewer, membership: { groupId }, body }) => {
      await transferOwnership(context, { groupId, ownerId: viewer.id }, body.userId);
      return getGroup(context, groupId, viewer.id);
    },
  );
  addRoute(app, groupRoutes.previewInvite, ({ viewer, body }) =>
    previewInvite(context, viewer.id, body.code),
  );

  addRoute(app, groupRoutes.extendInvite, async ({ viewer, membership: { groupId } }) => {
    await extendInvite(context, { groupId, ownerId: viewer.id });
    return getGroup(context, groupId, viewer.id);
  });

  addRoute(app, groupRoutes.getTargets, ({ viewer, membership: { groupId } }) =>
    getTargets(context, groupId, viewer.today),
  );
  addRoute(app, groupRoutes.updateTargets, async ({ viewer, membership: { groupId }, body }) => {
    await updateTargets(context, { groupId, ownerId: viewer.id }, body);
    return getTargets(context, groupId, viewer.today);
  });
  addRoute(app, groupRoutes.listMembers, async ({ membership: { groupId } }) => ({
    members: await listMembers(context.db, groupId),
  }));
}
