import { accountRoutes } from '@wayfellow/core/contracts/accounts';
import { cheerRoutes } from '@wayfellow/core/contracts/cheers';
import { feedRoutes } from '@wayfellow/core/contracts/feed';
import { groupRoutes } from '@wayfellow/core/contracts/groups';
import { motivationRoutes } from '@wayfellow/core/contracts/motivation';
import { safetyRoutes } from '@wayfellow/core/contracts/safety';
import { DAY_MS } from '@wayfellow/core/dates';
import { setAbsence, setStepGoal } from '../../../../test/support/testGoals';
import { createGroup } from '../../../../test/support/testGroups';
import { setProfilePhoto } from '../../../../test/support/testImages';
import { sendChat, sendReaction } from '../../../../test/support/testMessages';
import { signInModerator } from '../../../../test/support/testModerator';
import { sendPhotoPost } from '../../../../test/support/testPhotoPosts';
import {
  buildTeams,
  createSeason,
  saveHistoryEntry,
  saveWeighIn,
  setGoal,
} from '../../../../test/support/testSeasons';
import type { TestServer } from '../../../../test/support/testServer';
import { createUser, signIn } from '../../../../test/support/testUsers';
import { submitWalk } from '../../../../test/support/testWalks';

export const ANA = {
  email: 'ana.quill@example.com',
  displayName: 'Ana Quillfeather',
  birthDate: '1987-11-23',
  steps: 13_579,
  kg: 83.217,
  body: 'View from the ridge',
  note: 'Sells pills',
};
export const BEN = {
  email: 'ben.marsh@example.com',
  displayName: 'Ben Marshwood',
  birthDate: '1979-08-14',
  steps: 24_681,
  kg: 97.643,
  body: 'Down by the canal',
  note: 'Keeps nagging',
};

type Facts = typeof ANA;

/** Matches the member's personal values. Word boundaries keep the numbers from matching inside ids. */
export function createFactsPattern({
  email,
  displayName,
  birthDate,
  steps,
  kg,
  note,
}: Partial<Facts>) {
  const weight = String(kg).replace('.', '\\.?');
  return new RegExp(
    `\\b(${[email, displayName, birthDate, steps, weight, note].filter(Boolean).join('|')})\\b`,
  );
}

async function createMember(server: TestServer, facts: Facts) {
  const user = await signIn(server, facts.email);
  await user.call(accountRoutes.submitBirthDate, {
    body: { birthDate: facts.birthDate, timeZone: 'UTC' },
  });
  await user.call(accountRoutes.acceptDisclaimer, { body: { accepted: true } });
  await user.call(accountRoutes.updateMe, { body: { displayName: facts.displayName } });
  return { ...user, facts };
}

/** Ana owns a group with Ben, and both have data in every module. */
export async function createFullHistory(server: TestServer) {
  const ana = await createMember(server, ANA);
  const ben = await createMember(server, BEN);
  const pairs = [
    [ana, ben],
    [ben, ana],
  ] as const;
  const deletedMember = await createUser(server, 'Cleo');
  const { id: groupId } = await createGroup(ana, [ben, deletedMember]);
  await sendChat(deletedMember, groupId, 'Goodbye');
  await ana.call(safetyRoutes.blockUser, { params: { userId: deletedMember.id } });
  await deletedMember.request('DELETE', '/me');

  const teams = buildTeams({ Foxes: [ana], Owls: [ben] });
  await createSeason(ana, groupId, { type: 'championship', teams });
  const journey = await createSeason(ana, groupId, { type: 'weight_journey' });
  for (const member of [ana, ben]) {
    await setProfilePhoto(member);
    await submitWalk(member, { steps: member.facts.steps });
    await setStepGoal(member, member.facts.steps);
    await setAbsence(member, '2026-03-10', '2026-03-12');
    await setGoal(member, journey.id, { startKg: member.facts.kg });
    await saveWeighIn(member, journey.id, member.facts.kg);
    await saveHistoryEntry(member, member.facts.kg, '2026-01-01');
  }
  await server.setTime(server.clock.now() + 35 * DAY_MS);

  for (const [member, other] of pairs) {
    const post = await sendPhotoPost(other, groupId, other.facts.body);
    await sendReaction(member, post.id, '👍');
    await member.call(feedRoutes.updateFeedPreferences, {
      params: { id: groupId },
      body: { muted: true },
    });
    await member.call(cheerRoutes.sendCheer, { params: { id: groupId, userId: other.id } });
    await member.call(safetyRoutes.createReport, {
      body: {
        groupId,
        targetUserId: other.id,
        messageId: post.id,
        reason: 'other',
        note: member.facts.note,
      },
    });
  }
  for (const [member, other] of pairs)
    await member.call(safetyRoutes.blockUser, { params: { userId: other.id } });

  const moderator = await signInModerator(server);
  await moderator.suspendUser(ana.id);
  await moderator.submitForm(`/console/accounts/${ana.id}/reinstate`);
  await ben.call(groupRoutes.transferOwnership, {
    params: { id: groupId },
    body: { userId: ana.id },
  });
  for (const member of [ana, ben]) await member.call(motivationRoutes.listBadges);
  return { ana, ben, groupId };
}
