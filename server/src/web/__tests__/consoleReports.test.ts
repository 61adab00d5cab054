import { groupRoutes } from '@wayfellow/core/contracts/groups';
import { DAY_MS } from '@wayfellow/core/dates';
import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { test } from '../../../../test/support/serverTest';
import { signInModerator } from '../../../../test/support/testModerator';
import { sendPhotoPost } from '../../../../test/support/testPhotoPosts';
import { createReportScenario, REPORTED_TEXT } from '../../../../test/support/testReports';
import type { TestServer } from '../../../../test/support/testServer';
import { createUser } from '../../../../test/support/testUsers';
import { moderationLog } from '../../db/schema';

async function createEscalatedCase(server: TestServer) {
  const scenario = await createReportScenario(server);
  await scenario.reportUntilHidden();
  const moderator = await signInModerator(server);
  const [caseId] = await moderator.listCaseIds();
  const decideCase = (form: Record<string, string>) =>
    moderator.request('POST', `/console/reports/${caseId}`, form);
  return { ...scenario, moderator, caseId, decideCase };
}

test('the queue is ordered by the first report, not by escalation', async ({ server }) => {
  const { owner, ben, report, reportUntilHidden } = await createReportScenario(server);
  await report(ben);
  await report(ben, { targetUserId: owner.id, messageId: undefined });
  await reportUntilHidden();

  const { text } = await (await signInModerator(server)).request('GET', '/console/queue');

  expect(text).toMatch(/<h2>Cleo<\/h2>.*<h2>Ana<\/h2>/s);
});

test('the reported text outlives its message, its author and its group', async ({ server }) => {
  const { owner, author, groupId, messageId, moderator, decideCase } =
    await createEscalatedCase(server);

  for (const [user, path] of [
    [author, `/messages/${messageId}`],
    [author, '/me?eraseMessages=true'],
    [owner, `/groups/${groupId}`],
  ] as const) {
    await user.api.sendRequest({ method: 'DELETE', url: path });
    expect((await moderator.request('GET', '/console/queue')).text).toContain(REPORTED_TEXT);
  }
  await decideCase({ action: 'dismiss' });
  expect(await moderator.listCaseIds()).toEqual([]);
});

test('restoring shows the message again and is logged', async ({ server }) => {
  const { moderator, decideCase, isMessageVisible } = await createEscalatedCase(server);

  await decideCase({ action: 'restore' });

  expect(await isMessageVisible()).toBe(true);
  expect((await moderator.request('GET', '/console/log')).text).toMatch(
    /Restored a message by Cleo<\/strong>\s*<p class="muted">moderator@example.com/,
  );
});

test("only a moderator can undo a moderator's hiding", async ({ server }) => {
  const { owner, moderator, caseId, decideCase, isMessageVisible } =
    await createEscalatedCase(server);
  await decideCase({ action: 'hide' });

  expect(
    (await owner.request('POST', `/reports/${caseId}/review`, { action: 'restore' })).status,
  ).toBe(404);
  expect(await moderator.listCaseIds('/console/hidden')).toEqual([caseId]);
  await decideCase({ action: 'restore' });
  expect(await isMessageVisible()).toBe(true);
});

test('a new report does not hand the owner a message that a moderator hid', async ({ server }) => {
  const { owner, decideCase, report, getInbox } = await createEscalatedCase(server);
  await decideCase({ action: 'hide' });

  await report(owner);

  expect(await getInbox()).toEqual({ openCases: [], hiddenCases: [] });
});

test('suspending from a case needs a reason, and then closes the case', async ({ server }) => {
  const { author, moderator, decideCase } = await createEscalatedCase(server);

  expect((await decideCase({ action: 'suspend', reason: ' ' })).status).toBe(422);
  await decideCase({ action: 'suspend', reason: 'Advertising' });

  expect((await author.request('GET', '/me')).body).toMatchObject({
    status: 'suspended',
    suspensionReason: 'Advertising',
  });
  expect(await moderator.listCaseIds()).toEqual([]);
});

test('moderators cannot decide a case that has not been escalated', async ({ server }) => {
  const { ben, report, getInbox } = await createReportScenario(server);
  await report(ben);
  const { id } = (await getInbox()).openCases[0]!;
  const moderator = await signInModerator(server);

  expect(
    (await moderator.request('POST', `/console/reports/${id}`, { action: 'hide' })).status,
  ).toBe(404);
});

test('a reported photo reaches the owner, and moderators once it is escalated', async ({
  server,
}) => {
  const { owner, author, ben, groupId, report, getInbox, reviewAsOwner } =
    await createReportScenario(server);
  await report(ben, { messageId: (await sendPhotoPost(author, groupId, 'Look')).id });
  await owner.request('PUT', `/blocks/${author.id}`);
  const imagePath = (await getInbox()).openCases[0]!.message!.imageUrl!;
  const moderator = await signInModerator(server);

  expect((await owner.request('GET', imagePath)).status).toBe(200);
  expect((await moderator.request('GET', `/console${imagePath}`)).status).toBe(404);
  await reviewAsOwner('escalate');
  expect((await moderator.request('GET', `/console${imagePath}`)).status).toBe(200);
});

test('markup in names, messages, notes and reasons stays text', async ({ server }) => {
  const markup = '"><img src=x onerror=f()>';
  const { owner, author, ben, groupId, report } = await createReportScenario(server, {
    body: markup,
  });
  await author.request('PATCH', '/me', { displayName: markup });
  await owner.request('PATCH', `/groups/${groupId}`, { name: markup });
  await report(ben, { note: markup });
  await server.setTime(server.clock.now() + DAY_MS);
  const moderator = await signInModerator(server);
  await moderator.suspendUser(author.id, markup);

  for (const [page, expectedCount] of Object.entries({ queue: 5, accounts: 2, log: 1 })) {
    const { text } = await moderator.request('GET', `/console/${page}`);
    expect(text).not.toContain('<img src=x');
    expect(text.match(/&quot;&gt;&lt;img src=x/g)).toHaveLength(expectedCount);
  }
});

test('the same three reporters cannot hide a message that a moderator restored', async ({
  server,
}) => {
  const { decideCase, reportUntilHidden, isMessageVisible } = await createEscalatedCase(server);
  await decideCase({ action: 'restore' });

  await reportUntilHidden();

  expect(await isMessageVisible()).toBe(true);
});

test('three other reporters can hide a message that a moderator restored', async ({ server }) => {
  const { owner, decideCase, report, isMessageVisible } = await createEscalatedCase(server);
  await decideCase({ action: 'restore' });
  const [{ inviteCode }] = (await owner.call(groupRoutes.listGroups)).groups;

  for (const name of ['Fay', 'Gus', 'Hal']) {
    const reporter = await createUser(server, name);
    await reporter.call(groupRoutes.joinGroup, { body: { code: inviteCode! } });
    await report(reporter);
  }

  expect(await isMessageVisible()).toBe(false);
});

test('a case about a suspended member says so instead of offering a suspension', async ({
  server,
}) => {
  const { author, moderator } = await createEscalatedCase(server);
  await moderator.suspendUser(author.id, 'Advertising');

  const { text } = await moderator.request('GET', '/console/queue');

  expect(text).toMatch(/Already suspended.*Advertising/s);
  expect(text).not.toContain('value="suspend"');
});

test.for(['hide', 'restore', 'dismiss', 'suspend'])(
  'a double submission of %s succeeds twice and is logged once',
  async (action, { server }) => {
    const { decideCase } = await createEscalatedCase(server);

    const responses = await Promise.all([1, 2].map(() => decideCase({ action, reason: 'Spam' })));

    expect(responses.map(({ status }) => status)).toEqual([303, 303]);
    expect(await server.db.$count(moderationLog, eq(moderationLog.action, action))).toBe(1);
  },
);

test('a different decision on a closed case is rejected', async ({ server }) => {
  const { decideCase } = await createEscalatedCase(server);
  await decideCase({ action: 'restore' });

  expect((await decideCase({ action: 'hide' })).status).toBe(404);
});
