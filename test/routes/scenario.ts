import { accountRoutes } from '@wayfellow/core/contracts/accounts';
import { groupRoutes } from '@wayfellow/core/contracts/groups';
import { safetyRoutes } from '@wayfellow/core/contracts/safety';
import { createTemporaryDatabase } from '../../dev/server/postgresAdmin';
import { createExport } from '../support/testExports';
import { createGroup } from '../support/testGroups';
import { createImage, setProfilePhoto } from '../support/testImages';
import { sendChat } from '../support/testMessages';
import { createFormClient, signInModerator } from '../support/testModerator';
import { sendPhotoPost } from '../support/testPhotoPosts';
import { buildTeams, createSeason, saveWeighIn, setGoal } from '../support/testSeasons';
import { createTestDatabase, startTestServer, type TestServer } from '../support/testServer';
import { createUser, signIn, type TestUser } from '../support/testUsers';
import { submitWalk } from '../support/testWalks';

export type Scenario = Awaited<ReturnType<typeof buildScenario>>;
export type Actor = keyof Scenario['headersByActor'];
export type ScenarioSnapshot = Awaited<ReturnType<typeof createScenarioSnapshot>>;

async function createGatedUsers(server: TestServer) {
  const underAge = await signIn(server, 'under-age@example.com');
  await underAge.request('POST', '/me/birth-date', { birthDate: '2012-01-01', timeZone: 'UTC' });
  const notConsented = await signIn(server, 'not-consented@example.com');
  await notConsented.call(accountRoutes.submitBirthDate, {
    body: { birthDate: '1990-05-17', timeZone: 'UTC' },
  });
  return { underAge, notConsented };
}

async function createReportedPost(
  groupId: string,
  { owner, member, author }: Record<string, TestUser>,
) {
  const post = await sendPhotoPost(author, groupId, 'The view from the top');
  await member.call(safetyRoutes.createReport, {
    body: { groupId, targetUserId: author.id, messageId: post.id, reason: 'spam' },
  });
  const { openCases } = await owner.call(safetyRoutes.getReviewInbox, { params: { id: groupId } });
  return { caseId: openCases[0].id, post };
}

/** One group with something of every kind in it, and one caller of every kind around it. */
async function buildScenario(server: TestServer) {
  const [owner, member, author, removed, suspended, stranger] = await Promise.all(
    ['Owner', 'Member', 'Author', 'Removed', 'Suspended', 'Stranger'].map((name) =>
      createUser(server, name),
    ),
  );
  const { underAge, notConsented } = await createGatedUsers(server);
  const { id: groupId } = await createGroup(owner, [member, author, removed, suspended]);
  const journey = await createSeason(owner, groupId, { type: 'weight_journey' });
  for (const user of [owner, member, removed, suspended]) {
    await setGoal(user, journey.id);
    await saveWeighIn(user, journey.id, 81.5);
  }
  await createSeason(owner, groupId, {
    type: 'championship',
    teams: buildTeams({ Foxes: [owner], Owls: [member] }),
  });
  const futureSeason = await createSeason(owner, groupId, {
    type: 'championship',
    startDate: '2026-06-01',
  });

  const { caseId: escalatedCaseId } = await createReportedPost(groupId, { owner, member, author });
  await owner.call(safetyRoutes.reviewCase, {
    params: { id: escalatedCaseId },
    body: { action: 'escalate' },
  });

  const moderator = await signInModerator(server);
  await moderator.suspendUser(suspended.id);
  await owner.call(groupRoutes.removeMember, { params: { id: groupId, userId: removed.id } });
  // The removal has replaced the code, and only a block keeps the member from using the new one.
  await owner.call(safetyRoutes.blockUser, { params: { userId: removed.id } });
  const [{ inviteCode }] = (await owner.call(groupRoutes.listGroups)).groups;

  // Everyone has a valid CSRF token, so that only the access check can reject a console request.
  const visitor = createFormClient(server);
  await visitor.request('GET', '/console');
  async function getHeaders(user: TestUser) {
    return { ...visitor.getHeaders(), authorization: `Bearer ${(await user.getTokens()).token}` };
  }

  return {
    groupId,
    inviteCode,
    authorId: author.id,
    authorPhotoId: (await setProfilePhoto(author)).imageUrl.split('/').at(-1),
    suspendedId: suspended.id,
    underAgeId: underAge.id,
    journeyId: journey.id,
    futureSeasonId: futureSeason.id,
    memberMessageId: (await sendChat(member, groupId, 'Morning!')).id,
    memberExportId: (await createExport(member)).id,
    authorRefreshToken: (await author.getTokens()).refreshToken,
    jpeg: await createImage().jpeg().toBuffer(),
    memberEvidenceId: (await submitWalk(member, { steps: 6200 })).id,
    escalatedCaseId,
    ...(await createReportedPost(groupId, { owner, member, author })),
    headersByActor: {
      signedOut: visitor.getHeaders(),
      underAge: await getHeaders(underAge),
      notConsented: await getHeaders(notConsented),
      suspended: await getHeaders(suspended),
      stranger: await getHeaders(stranger),
      removed: await getHeaders(removed),
      member: await getHeaders(member),
      owner: await getHeaders(owner),
      moderator: moderator.getHeaders(),
    },
  };
}

/** Builds the scenario once. Each `runOnCopy` gets a server on a fresh copy of its database. */
export async function createScenarioSnapshot() {
  const database = await createTestDatabase();
  const builder = await startTestServer({ databaseUrl: database.url });
  const scenario = await buildScenario(builder).finally(builder.stop);

  async function runOnCopy<Result>(
    run: (server: TestServer) => Promise<Result>,
    settings: Record<string, string> = {},
  ) {
    const copy = await createTemporaryDatabase(database.name);
    const server = await startTestServer({ databaseUrl: copy.url, settings });
    try {
      return await run(server);
    } finally {
      await server.stop();
      await copy.drop();
    }
  }

  return { scenario, runOnCopy, drop: database.drop };
}
