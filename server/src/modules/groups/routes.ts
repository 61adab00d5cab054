import { groupRoutes } from '@wayfellow/core/contracts/groups';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';
import { addRoute } from '../../lib/addRoute';
import { createNotFoundError } from '../../lib/apiError';
import { createGroup } from './createGroup';
import { deleteGroup, updateGroup } from './editGroup';
import { leaveGroup, removeMember } from './endMembership';
import { regenerateInvite } from './invites';
import { joinGroup } from './joinGroup';
import { transferOwnership } from './ownership';
import { getGroup, listGroups, listMembers } from './queries';
import { getTargets, updateTargets } from './targets';

export function registerGroupRoutes(app: FastifyInstance, context: ServerContext): void {
  addRoute(app, groupRoutes.listGroups, async ({ viewer }) => ({
    groups: await listGroups(context, viewer.id),
  }));
  addRoute(app, groupRoutes.createGroup, async ({ viewer, body }) => {
    const groupId = await createGroup(context, viewer, body);
    return getGroup(context, groupId, viewer.id);
  });
  addRoute(app, groupRoutes.joinGroup, async ({ viewer, body }) => {
    const groupId = await joinGroup(context, viewer, body.code);
    return getGroup(context, groupId, viewer.id);
  });
  addRoute(app, groupRoutes.updateGroup, async ({ viewer, membership: { groupId }, body }) => {
    await updateGroup(context, { groupId, ownerId: viewer.id }, body);
    return getGroup(context, groupId, viewer.id);
  });
  addRoute(app, groupRoutes.deleteGroup, ({ viewer, membership: { groupId } }) =>
    deleteGroup(context, { groupId, ownerId: viewer.id }),
  );
  addRoute(app, groupRoutes.regenerateInvite, async ({ viewer, membership: { groupId } }) => {
    await regenerateInvite(context, { groupId, ownerId: viewer.id });
    return getGroup(context, groupId, viewer.id);
  });
  addRoute(
    app,
    groupRoutes.transferOwnership,
    async ({ viewer, membership: { groupId }, body }) => {
      await transferOwnership(context, { groupId, ownerId: viewer.id }, body.userId);
      return getGroup(context, groupId, viewer.id);
    },
  );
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
  addRoute(app, groupRoutes.removeMember, async ({ viewer, params: { id: groupId, userId } }) => {
    if (userId === viewer.id) return leaveGroup(context, groupId, userId);
    const wasMember = await removeMember(context, { groupId, ownerId: viewer.id }, userId);
    if (!wasMember) throw createNotFoundError();
  });
}
