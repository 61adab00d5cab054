import { randomUUID } from 'node:crypto';
import { safetyRoutes } from '@wayfellow/core/contracts/safety';
import { reportCases } from '@wayfellow/server/db/schema/safety';
import { runTransaction } from '@wayfellow/server/db/transaction';
import { getRescoreLocks, rescoreMemberWeek } from '@wayfellow/server/modules/scores/rescore';
import { finalizeDueSeasons } from '@wayfellow/server/workflows/finalizeSeason';
import { createGroup } from '../support/testGroups';
import { uploadImage } from '../support/testImages';
import { sendChat, sendReaction } from '../support/testMessages';
import { signInModerator } from '../support/testModerator';
import { startTrail } from '../support/testMotivation';
import { sendPhotoPost } from '../support/testPhotoPosts';
import { buildTeams, createSeason, saveWeighIn, setGoal } from '../support/testSeasons';
import type { TestServer } from '../support/testServer';
import { createUser } from '../support/testUsers';
import { submitWalk } from '../support/testWalks';

/** Two groups of Ana (their owner), Ben and Cleo, with a row of every kind that a write locks. */
export async function createLockScenario(server: TestServer) {
  const [ana, ben, cleo, dev] = await Promise.all(
    ['Ana', 'Ben', 'Cleo', 'Dev'].map((name) => createUser(server, name)),
  );
  const moderator = await signInModerator(server);
  const { id: groupId, inviteCode } = await createGroup(ana, [ben, cleo]);
  await createGroup(ana, [cleo, ben], 'Second Group');
  const { id: journeyId, startDate: today } = await createSeason(ana, groupId, {
    type: 'weight_journey',
  });
  const scheduledSeason = await createSeason(ana, groupId, {
    type: 'weight_journey',
    startDate: '2026-05-04',
  });
  const teams = buildTeams({ Foxes: [], Owls: [] });
  const championship = await createSeason(ana, groupId, { type: 'championship', teams });
  await startTrail(ana, { id: groupId }, 'inca_trail');
  const message = await sendPhotoPost(cleo, groupId, 'Buy my socks');
  await sendReaction(cleo, (await sendChat(ben, groupId, 'No thanks')).id, '👍');
  await sendReaction(ben, message.id, '🧦');
  const report = { groupId, targetUserId: cleo.id, messageId: message.id, reason: 'spam' } as const;
  await ben.call(safetyRoutes.createReport, { body: report });
  const [{ id: caseId }] = await server.db
    .update(reportCases)
    .set({ escalationCause: 'overdue' })
    .returning();
  for (const member of [ben, cleo]) {
    await submitWalk(member, { steps: 6200 });
    await setGoal(member, journeyId);
    await setGoal(member, scheduledSeason.id);
    await saveWeighIn(member, journeyId, 81.4);
    await dev.call(safetyRoutes.blockUser, { params: { userId: member.id } });
  }

  /** Resolves with a status, like a request. */
  const runAsRequest = (work: Promise<unknown>) =>
    work.then(
      () => ({ status: 200 }),
      (error) => ({ status: error.status ?? 500 }),
    );

  // One member's second upload would wait in their request queue and never reach a lock.
  const idleUploaders = [ben, cleo];
  function uploadPhoto() {
    const uploader = idleUploaders.pop()!;
    return runAsRequest(uploadImage(uploader, groupId)).finally(() => idleUploaders.push(uploader));
  }

  const group = `/groups/${groupId}`;
  const journey = `/seasons/${journeyId}`;
  const laterContext = { ...server.context, clock: { now: () => Date.parse('2026-04-20') } };

  return {
    'the owner deletes their account': () => ana.request('DELETE', '/me'),
    'the reporter deletes their account': () => ben.request('DELETE', '/me'),
    'the reported member deletes their account': () => cleo.request('DELETE', '/me'),
    'a blocker deletes their account': () => dev.request('DELETE', '/me'),
    'the group is deleted': () => ana.request('DELETE', group),
    'the invite is replaced': () => ana.request('POST', `${group}/invite`),
    'ownership is transferred': () => ana.request('PUT', `${group}/owner`, { userId: cleo.id }),
    'a user joins': () => dev.request('POST', '/groups/join', { code: inviteCode }),
    'a member creates a group': () => cleo.request('POST', '/groups', { name: 'Third Group' }),
    'a member leaves': () => cleo.request('DELETE', `${group}/members/${cleo.id}`),
    'the owner removes the reported member': () =>
      ana.request('POST', `/reports/${caseId}/review`, { action: 'remove' }),
    'a moderator suspends the reported member': () =>
      moderator.request('POST', `/console/reports/${caseId}`, {
        action: 'suspend',
        reason: 'Spam',
      }),
    'a member reports': () => ana.request('POST', '/reports', report),
    'a member blocks': () => cleo.request('PUT', `/blocks/${ben.id}`),
    'a member cheers': () => ben.request('PUT', `${group}/cheers/${cleo.id}`),
    'a member sends a message': () =>
      cleo.request('POST', `${group}/messages`, { id: randomUUID(), kind: 'chat', body: 'Hi' }),
    'a member reacts': () =>
      ben.request('PUT', `/messages/${message.id}/reaction`, { emoji: '🔥' }),
    'a member deletes a message': () => cleo.request('DELETE', `/messages/${message.id}`),
    'a member mutes the group': () => ben.request('PATCH', `${group}/feed`, { muted: true }),
    'a member uploads a photo': uploadPhoto,
    'a member removes their profile photo': () => cleo.request('DELETE', '/me/photo'),
    'a member changes time zone': () => cleo.request('PATCH', '/me', { timeZone: 'Europe/Berlin' }),
    'a member sets a step goal': () => cleo.request('PUT', '/me/step-goal', { steps: 5000 }),
    'evidence is verified': () =>
      runAsRequest(
        runTransaction(server.context, getRescoreLocks(ben.id), (tx) =>
          rescoreMemberWeek(tx, ben.id, today),
        ),
      ),
    'a member changes a goal': () => ben.request('PATCH', `${journey}/goal`, { isRanked: false }),
    'a member weighs in': () => cleo.request('PUT', `${journey}/weigh-ins/${today}`, { kg: 81 }),
    'a member deletes a weigh-in': () => ben.request('DELETE', `${journey}/weigh-ins/${today}`),
    'a member leaves a journey': () => cleo.request('DELETE', `${journey}/goal`),
    'a season is cancelled': () => ana.request('DELETE', `/seasons/${scheduledSeason.id}`),
    'teams are replaced': () => ana.request('PUT', `/seasons/${championship.id}/teams`, { teams }),
    'a season is finalised': () => runAsRequest(finalizeDueSeasons(laterContext)),
  };
}
