import { accountRoutes } from '@wayfellow/core/contracts/accounts';
import { dataRightsRoutes } from '@wayfellow/core/contracts/dataRights';
import { feedRoutes } from '@wayfellow/core/contracts/feed';
import { groupRoutes } from '@wayfellow/core/contracts/groups';
import { safetyRoutes } from '@wayfellow/core/contracts/safety';
import { scoreRoutes } from '@wayfellow/core/contracts/scores';
import { seasonRoutes } from '@wayfellow/core/contracts/seasons';
import type { SocketEvents } from '@wayfellow/core/contracts/socket';
import { weightRoutes } from '@wayfellow/core/contracts/weight';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createPublicApi } from '@/api/api';
import { createGroup } from '../../support/testGroups';
import { listBodies, listMessages, sendChat, sendReaction } from '../../support/testMessages';
import { createTestPhone, type Backend } from '../../support/testPhone';
import { createSeason, saveWeighIn, setGoal } from '../../support/testSeasons';
import { startTestServer, TEST_START } from '../../support/testServer';
import { openNodeSocket } from '../../support/testSocket';
import { submitWalk } from '../../support/testWalks';
import { createFakeServer } from '../fakeServer';

const BACKENDS = [
  { name: 'the in-memory fake', start: async () => createFakeServer(TEST_START) },
  {
    name: 'the real server',
    start: async () => ({ ...(await startTestServer()), openSocket: openNodeSocket }),
  },
];

describe.each(BACKENDS)('$name', ({ start }) => {
  let backend: Backend & { stop?(): Promise<void> };
  let memberCount = 0;
  beforeAll(async () => {
    backend = await start();
  });
  afterAll(() => backend.stop?.());

  function createMember() {
    memberCount += 1;
    return createTestPhone(backend, `Member${memberCount}`);
  }

  async function createPair() {
    const [owner, member] = [await createMember(), await createMember()];
    const group = await createGroup(owner, [member]);
    return { owner, member, group, params: { id: group.id } };
  }

  test('a member who joins by code is listed and is not shown the code', async () => {
    const { owner, member, params } = await createPair();

    expect((await owner.call(groupRoutes.listMembers, { params })).members).toMatchObject([
      { userId: owner.id, role: 'owner' },
      { userId: member.id, role: 'member' },
    ]);
    expect((await member.call(groupRoutes.listGroups)).groups).toMatchObject([
      { memberCount: 2, inviteCode: null },
    ]);
  });

  test('only the owner can regenerate the invite, which ends the old code', async () => {
    const { owner, member, group, params } = await createPair();
    const stranger = await createMember();

    await expect(member.call(groupRoutes.regenerateInvite, { params })).rejects.toMatchObject({
      status: 403,
    });
    await owner.call(groupRoutes.regenerateInvite, { params });

    const join = stranger.call(groupRoutes.joinGroup, { body: { code: group.inviteCode! } });
    await expect(join).rejects.toMatchObject({ code: 'invite_replaced' });
  });

  test('a group is 404 to a non-member', async () => {
    const { group } = await createPair();

    await expect(listMessages(await createMember(), group.id)).rejects.toMatchObject({
      status: 404,
    });
  });

  test('a plausible walk completes the daily challenge and scores', async () => {
    const { owner, member, params } = await createPair();

    await submitWalk(member, { steps: 6200 });

    expect(await member.call(scoreRoutes.getChallenges, { params })).toMatchObject({
      daily: { target: 6000, verifiedValue: 6200, status: 'completed', isWarmUp: false },
      weekly: { status: 'open', isWarmUp: true, endsAt: '2026-03-09T00:00:00.000Z' },
    });
    const { rows } = await owner.call(scoreRoutes.getLeaderboard, {
      params,
      query: { period: 'week' },
    });
    expect(rows).toMatchObject([
      { rank: 1, userId: member.id, points: 16, streak: 1 },
      { rank: 2, userId: owner.id, points: 0, streak: 0 },
    ]);
  });

  test('3,000 steps in five minutes are rejected', async () => {
    const { member } = await createPair();

    const evidence = await submitWalk(member, { steps: 3000, minutes: 5 });

    expect(evidence).toMatchObject({ verdict: 'rejected', rejectReason: 'cadence' });
  });

  test('a weigh-in shows to others as points and never as a weight', async () => {
    const { owner, member, params } = await createPair();
    const date = TEST_START.slice(0, 10);
    const body = { type: 'weight_journey', startDate: date, weeks: 8 } as const;
    const { id } = await owner.call(seasonRoutes.createSeason, { params, body });
    await owner.call(weightRoutes.setGoal, { params: { id }, body: { startKg: 80, goalKg: 76 } });
    await owner.call(weightRoutes.saveWeighIn, { params: { id, date }, body: { kg: 79.5 } });

    const input = { params: { id }, query: { userId: owner.id } };
    expect((await owner.call(weightRoutes.listWeighIns, input)).weighIns).toMatchObject([
      { date, kg: 79.5 },
    ]);
    expect((await member.call(weightRoutes.listWeighIns, input)).weighIns).toEqual([]);
    const { rows } = await member.call(seasonRoutes.getStandings, { params: { id } });
    expect(rows).toMatchObject([{ rank: 1, userId: owner.id, points: 5 }]);
  });

  test('a repeated send stores one message', async () => {
    const { owner, group } = await createPair();
    const message = await sendChat(owner, group.id, 'Once');

    await sendChat(owner, group.id, 'Once', message.id);

    expect((await listMessages(owner, group.id)).messages).toEqual([message]);
  });

  test('since lists reactions and deletions in the order of change', async () => {
    const { owner, member, group } = await createPair();
    const first = await sendChat(owner, group.id, '1');
    const second = await sendChat(owner, group.id, '2');
    await owner.call(feedRoutes.deleteMessage, { params: { id: second.id } });
    await sendReaction(member, first.id, '👍');

    const { messages } = await listMessages(owner, group.id, { since: second.changedAt });

    expect(messages).toMatchObject([
      { id: second.id, erased: true, body: '' },
      { id: first.id, reactions: [{ userId: member.id, emoji: '👍' }] },
    ]);
  });

  test("a block hides the other's messages until it is lifted", async () => {
    const { owner, member, group } = await createPair();
    await sendChat(member, group.id, 'Hello');
    const params = { userId: member.id };

    await owner.call(safetyRoutes.blockUser, { params });
    expect(await listBodies(owner, group.id)).toEqual([]);
    await owner.call(safetyRoutes.unblockUser, { params });
    expect(await listBodies(owner, group.id)).toEqual(['Hello']);
  });

  test('the socket carries messages, reactions, hides, verdicts and score changes', async () => {
    const author = await createMember();
    const reporters = [await createMember(), await createMember(), await createMember()];
    const { id: groupId } = await createGroup(author, reporters);
    const { socket, stop } = await author.launchApp();
    onTestFinished(stop);
    const waitForEvent = (type: keyof SocketEvents) =>
      new Promise((resolve) => socket.subscribe(type, resolve));
    const types = [
      'message.new',
      'reaction.set',
      'message.hidden',
      'verdict.ready',
      'leaderboard.changed',
    ] as const;
    const events = Promise.all(types.map(waitForEvent));
    socket.setRooms([groupId]);
    socket.connect();
    await waitForEvent('joined');

    const { id } = await sendChat(author, groupId, 'Buy my socks');
    await sendReaction(author, id, '🧦');
    const body = { groupId, targetUserId: author.id, messageId: id, reason: 'spam' } as const;
    for (const reporter of reporters) await reporter.call(safetyRoutes.createReport, { body });
    await submitWalk(author, { steps: 2000 });

    expect(await events).toMatchObject([
      { id },
      { id },
      { id, hidden: true, body: '' },
      { verdict: 'verified' },
      { groupId },
    ]);
  });

  test('a wrong sign-in code is code_invalid', async () => {
    const body = { email: 'nobody@example.com', code: '00000000' };

    const request = createPublicApi({ ...backend, apiUrl: backend.url }).call(
      accountRoutes.createSession,
      { body },
    );

    await expect(request).rejects.toMatchObject({ status: 401, code: 'code_invalid' });
  });

  test.each([
    ['2026-03-11', { status: 409, code: 'season_overlap' }],
    ['2026-01-05', { status: 422, params: { reason: 'season_start_in_past' } }],
  ])('a second season from %s is rejected', async (startDate, expectedError) => {
    const { owner, group } = await createPair();
    await createSeason(owner, group.id, { type: 'championship' });

    const request = createSeason(owner, group.id, { type: 'championship', startDate });

    await expect(request).rejects.toMatchObject(expectedError);
  });

  test('a weigh-in without a goal is goal_required', async () => {
    const { owner, group } = await createPair();
    const season = await createSeason(owner, group.id, { type: 'weight_journey' });

    await expect(saveWeighIn(owner, season.id, 81.4)).rejects.toMatchObject({
      status: 409,
      code: 'goal_required',
    });
  });

  test('a weigh-in for tomorrow is rejected', async () => {
    const { owner, group } = await createPair();
    const season = await createSeason(owner, group.id, { type: 'weight_journey' });
    await setGoal(owner, season.id);

    await expect(saveWeighIn(owner, season.id, 81.4, '2026-03-05')).rejects.toMatchObject({
      params: { reason: 'day_not_started' },
    });
  });

  test('a requested export becomes ready', async () => {
    const member = await createMember();

    const { id } = await member.call(dataRightsRoutes.requestExport);

    await expect
      .poll(() => member.call(dataRightsRoutes.getExport, { params: { id } }), { timeout: 30_000 })
      .toMatchObject({ id, status: 'ready' });
  });

  test('a deleted account is signed out', async () => {
    const member = await createMember();

    await member.call(dataRightsRoutes.deleteMe, { query: {} });

    await expect(member.call(accountRoutes.getMe)).rejects.toMatchObject({ status: 401 });
  });
});
