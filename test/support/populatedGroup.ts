import { accountRoutes } from '@wayfellow/core/contracts/accounts';
import { safetyRoutes } from '@wayfellow/core/contracts/safety';
import { addDays, toUtcDate } from '@wayfellow/core/dates';
import type { RequestExamples } from './apiOperations';
import { createExport } from './testExports';
import { setAbsence, setStepGoal } from './testGoals';
import { createGroup } from './testGroups';
import { createImage, setProfilePhoto, uploadImage } from './testImages';
import { sendChat } from './testMessages';
import { createFormClient, signInModerator, type TestModerator } from './testModerator';
import { sendPhotoPost } from './testPhotoPosts';
import { buildTeams, createSeason, saveWeighIn, setGoal } from './testSeasons';
import { createUser, signIn, type ReachableServer, type TestUser } from './testUsers';
import { buildWalk, submitWalk } from './testWalks';
import { waitUntil } from './waitUntil';

/** `subject` is the member whom every `userId` in the examples addresses. */
export type GroupFixture = Awaited<ReturnType<typeof createGroupFixture>>;

export async function createGroupFixture(server: ReachableServer) {
  const [owner, friend, subject, stranger] = await Promise.all([
    createUser(server, 'Olga'),
    createUser(server, 'Finn'),
    createUser(server, 'Suki'),
    createUser(server, 'Stan'),
  ]);
  const group = await createGroup(owner, [friend, subject]);
  return { server, owner, friend, subject, stranger, groupId: group.id };
}

/** Resolves with the ids of a running journey, a running championship and a scheduled one. */
async function createSeasons({ server, owner, friend, groupId }: GroupFixture) {
  const laterDate = addDays(toUtcDate(server.clock.now()), 28);
  const seasons = await Promise.all([
    createSeason(owner, groupId, { type: 'weight_journey' }),
    createSeason(owner, groupId, {
      type: 'championship',
      teams: buildTeams({ Foxes: [owner], Owls: [friend] }),
    }),
    createSeason(owner, groupId, { type: 'championship', startDate: laterDate }),
  ]);
  await setGoal(friend, seasons[0].id);
  await saveWeighIn(friend, seasons[0].id, 81.5);
  return seasons.map((season) => season.id);
}

/** Reports a photo of the subject's, and resolves with the id of its case. */
async function createCase({ owner, friend, subject, groupId }: GroupFixture, caption: string) {
  const { id: messageId } = await sendPhotoPost(subject, groupId, caption);
  await friend.call(safetyRoutes.createReport, {
    body: { groupId, targetUserId: subject.id, messageId, reason: 'spam' },
  });
  const inbox = await owner.call(safetyRoutes.getReviewInbox, { params: { id: groupId } });
  const { id } = inbox.openCases.find((openCase) => openCase.message?.body === caption)!;
  return id;
}

/** Resolves with the ids of a suspended account and an under-age one. */
async function createBannedAccounts(server: ReachableServer, moderator: TestModerator) {
  const suspendedUser = await createUser(server, 'Sid');
  await moderator.suspendUser(suspendedUser.id);
  const minor = await signIn(server, 'minor@example.com');
  await minor.request('POST', '/me/birth-date', { birthDate: '2020-01-01', timeZone: 'UTC' });
  return [suspendedUser.id, minor.id];
}

async function requestConsoleCode({ mailbox }: ReachableServer, moderator: TestModerator) {
  const { email } = moderator;
  const usedCode = mailbox.getLatestCode(email);
  await moderator.request('POST', '/console/code', { email });
  await waitUntil('a new console code is sent', () => mailbox.getLatestCode(email) !== usedCode);
  return { email, code: mailbox.getLatestCode(email) };
}

/** Values that the sign-in routes accept once, for the stranger and the moderator. */
async function createCredentials({ server, stranger }: GroupFixture, moderator: TestModerator) {
  const { email } = stranger;
  await stranger.call(accountRoutes.requestCode, { body: { email } });
  const signInCode = server.mailbox.getLatestCode(email);
  await stranger.request('POST', '/delete-account/code', { email });
  return {
    'POST /auth/session': { email, code: signInCode },
    'POST /auth/refresh': await stranger.getTokens(),
    'POST /delete-account': { email, code: server.mailbox.getLatestCode(email) },
    'POST /console/session': await requestConsoleCode(server, moderator),
  };
}

/** A member's token, with a CSRF token so that a form's handler is reached. */
async function buildHeaders(user: TestUser) {
  const { token } = await user.getTokens();
  const client = createFormClient(user.server, { authorization: `Bearer ${token}` });
  await client.request('GET', '/console');
  return client.getHeaders();
}

/** Gives the group one of everything, and resolves with the examples and headers to address it. */
export async function populateGroup(fixture: GroupFixture) {
  const { server, owner, friend, subject, stranger, groupId } = fixture;
  const now = server.clock.now();
  const seasonIds = await createSeasons(fixture);
  const walks = await Promise.all(
    [subject, friend].map((user) => submitWalk(user, { steps: 6200 })),
  );
  await setStepGoal(subject, 5000);
  await setAbsence(friend, toUtcDate(now));
  const messages = await Promise.all(
    [subject, friend].map((user) => sendChat(user, groupId, 'Hello')),
  );
  const caseIds = [await createCase(fixture, 'Sunrise'), await createCase(fixture, 'Sunset')];
  await owner.call(safetyRoutes.reviewCase, {
    params: { id: caseIds[1]! },
    body: { action: 'escalate' },
  });
  const image = await uploadImage(owner, groupId);
  const profilePhoto = await setProfilePhoto(subject);
  const dataExports = await Promise.all(
    [friend, subject, owner, stranger].map((user) => createExport(user)),
  );
  const moderator = await signInModerator(server);
  const { body: invite } = await owner.request('POST', `/groups/${groupId}/invite`);

  const examples: RequestExamples = {
    now,
    idsByCollection: {
      groups: [groupId],
      seasons: seasonIds,
      evidence: walks.map(({ id }) => id),
      messages: messages.map(({ id }) => id),
      reports: caseIds,
      images: [image.id],
      'profile-photos': [profilePhoto.imageUrl.split('/').at(-1)!],
      export: dataExports.map(({ id }) => id),
      accounts: [subject.id, ...(await createBannedAccounts(server, moderator))],
    },
    valuesByName: {
      groupId,
      userId: subject.id,
      targetUserId: subject.id,
      email: subject.email,
      messageId: messages[0]!.id,
      replyToId: messages[0]!.id,
      imageId: image.id,
      code: invite.inviteCode,
      birthDate: '1990-05-17',
      timeZone: 'UTC',
      everywhere: 'true',
      eraseMessages: 'true',
      target: 10_000,
      emoji: '👍',
      samples: buildWalk(now, { steps: 7000 }).samples,
      startDate: addDays(toUtcDate(now), 56),
      teams: buildTeams({ Foxes: [subject], Owls: [friend] }),
      startKg: 82,
      goalKg: 77,
      installationId: subject.id,
      keepWeighIns: 'true',
      weighIns: [{ date: addDays(toUtcDate(now), -1), kg: 82 }],
    },
    valuesByOperation: {
      ...(await createCredentials(fixture, moderator)),
      'POST /evidence': { span: undefined, deviceSource: undefined, clockOffsetMs: undefined },
      'POST /evidence/sync': { records: [] },
      'POST /groups/{id}/messages': { imageId: undefined },
    },
    uploadsByOperation: {
      'PUT /me/photo': await createImage().jpeg().toBuffer(),
      'PUT /groups/{id}/images/{imageId}': await createImage().jpeg().toBuffer(),
    },
  };
  const headersByCaller = {
    friend: await buildHeaders(friend),
    owner: await buildHeaders(owner),
    stranger: await buildHeaders(stranger),
    moderator: moderator.getHeaders(),
  };
  return { examples, headersByCaller, journeyId: seasonIds[0]! };
}
