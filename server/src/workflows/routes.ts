import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@wayfellow/core/contracts/accounts';
import { dataRightsRoutes } from '@wayfellow/core/contracts/dataRights';
import { evidenceRoutes } from '@wayfellow/core/contracts/evidence';
import { goalRoutes } from '@wayfellow/core/contracts/goals';
import { groupRoutes } from '@wayfellow/core/contracts/groups';
import { safetyRoutes } from '@wayfellow/core/contracts/safety';
import { seasonRoutes } from '@wayfellow/core/contracts/seasons';
import { weightRoutes } from '@wayfellow/core/contracts/weight';
import type { FastifyInstance } from 'fastify';
import { addRoute } from '../addRoute';
import type { ServerContext } from '../context';
import { deleteGroup } from '../modules/groups';
import { getAchievements, storeGroupAchievements } from '../modules/motivation';
import { cancelSeason } from './cancelSeason';
import { deleteAccount } from './deleteAccount';
import { deleteHistoryEntry, deleteWeighIn, eraseHistory, leaveJourney } from './eraseJourneyData';
import { createGroup, joinGroup } from './joinGroup';
import { leaveGroup, removeMember } from './leaveGroup';
import { reviewCaseAsOwner } from './reviewReport';
import { markAwayDays, unmarkAwayDays, updateStepGoal } from './updateGoals';
import { updateProfile } from './updateProfile';
import { submitEvidence, syncHealth } from './verifyEvidence';

export function registerWorkflowRoutes(app: FastifyInstance, context: ServerContext): void {
  addRoute(app, accountRoutes.updateMe, ({ viewer, body }) => updateProfile(context, viewer, body));
  addRoute(app, dataRightsRoutes.deleteMe, ({ viewer, query }) =>
    deleteAccount(context, viewer.id, query),
  );

  addRoute(app, groupRoutes.createGroup, ({ viewer, body }) =>
    createGroup(context, viewer, { ...body, id: body.id ?? randomUUID() }),
  );
  addRoute(app, groupRoutes.joinGroup, ({ viewer, body }) => joinGroup(context, viewer, body.code));
  addRoute(app, groupRoutes.deleteGroup, async ({ viewer, membership: { groupId } }) => {
    await storeGroupAchievements(context, groupId);
    await deleteGroup(context, { groupId, ownerId: viewer.id });
  });
  addRoute(app, groupRoutes.removeMember, ({ viewer, params: { id: groupId, userId } }) =>
    userId === viewer.id
      ? leaveGroup(context, groupId, userId)
      : removeMember(context, { groupId, ownerId: viewer.id }, userId),
  );

  addRoute(app, evidenceRoutes.submitEvidence, async ({ viewer, body }) => {
    await submitEvidence(context, viewer.id, body);
    return { id: body.id, verdict: 'pending' as const };
  });

  addRoute(app, evidenceRoutes.syncHealth, async ({ viewer, body }) => {
    const evidence = await syncHealth(context, viewer.id, body);
    if (!body.includesBadges) return { evidence };
    return { evidence, badges: (await getAchievements(context, viewer.id)).badges };
  });

  addRoute(app, goalRoutes.setStepGoal, ({ viewer, body }) =>
    updateStepGoal(context, viewer, body.steps),
  );
  addRoute(app, goalRoutes.removeStepGoal, ({ viewer }) => updateStepGoal(context, viewer, null));
  addRoute(app, goalRoutes.setAbsence, ({ viewer, body }) => markAwayDays(context, viewer, body));
  addRoute(app, goalRoutes.endAbsence, ({ viewer, query, body }) =>
    unmarkAwayDays(context, viewer, { ...query, ...body }),
  );

  addRoute(app, seasonRoutes.cancelSeason, ({ viewer, membership: { groupId }, params }) =>
    cancelSeason(context, { groupId, ownerId: viewer.id }, params.id),
  );
  addRoute(app, weightRoutes.leaveJourney, ({ viewer, params, query }) =>
    leaveJourney(context, viewer.id, params.id, query),
  );
  addRoute(app, weightRoutes.eraseHistory, ({ viewer }) => eraseHistory(context, viewer));
  addRoute(app, weightRoutes.deleteHistoryEntry, ({ viewer, params }) =>
    deleteHistoryEntry(context, viewer, params.date),
  );
  addRoute(app, weightRoutes.deleteWeighIn, ({ viewer, params }) =>
    deleteWeighIn(context, viewer, params.id, params.date),
  );

  addRoute(app, safetyRoutes.reviewCase, ({ viewer, membership: { groupId }, params, body }) =>
    reviewCaseAsOwner(
      context,
      { groupId, ownerId: viewer.id },
      { caseId: params.id, action: body.action },
    ),
  );
}
