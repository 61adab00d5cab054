import { expect } from 'vitest';
import { test } from '../../../../../test/support/serverTest';
import { createGroup } from '../../../../../test/support/testGroups';
import { createReportScenario, REPORTED_TEXT } from '../../../../../test/support/testReports';
import { createUser } from '../../../../../test/support/testUsers';
import { reportCases, reports } from '../../../db/schema';

test('a message is hidden by its third different reporter', async ({ server }) => {
  const { ben, dev, eli, report, isMessageVisible } = await createReportScenario(server);
  for (const reporter of [ben, ben, dev, ben]) await report(reporter);
  expect(await isMessageVisible()).toBe(true);

  await report(eli);

  expect(await isMessageVisible()).toBe(false);
});

test('concurrent reports make one case', async ({ server }) => {
  const { reportUntilHidden, getInbox } = await createReportScenario(server);

  await reportUntilHidden();

  const { openCases } = await getInbox();
  expect(openCases).toMatchObject([
    { isEscalated: true, message: { body: REPORTED_TEXT, hidden: true } },
  ]);
  expect(openCases[0]!.reports).toHaveLength(3);
});

test('reports about a member hide none of their messages', async ({ server }) => {
  const { ben, dev, eli, report, getInbox, isMessageVisible } = await createReportScenario(server);

  for (const reporter of [ben, dev, eli]) await report(reporter, { messageId: undefined });

  expect((await getInbox()).openCases).toMatchObject([
    { message: null, target: { displayName: 'Cleo' } },
  ]);
  expect(await isMessageVisible()).toBe(true);
});

test('a report must name a message of that author in a group of the reporter', async ({
  server,
}) => {
  const { author, ben, dev, report } = await createReportScenario(server);
  const stranger = await createUser(server, 'Sam');
  const otherGroup = await createGroup(stranger, [author]);
  const notFound = { status: 404 };

  await expect(report(stranger)).rejects.toMatchObject(notFound);
  await expect(report(stranger, { groupId: otherGroup.id })).rejects.toMatchObject(notFound);
  await expect(report(ben, { targetUserId: dev.id })).rejects.toMatchObject(notFound);
  await expect(
    report(ben, { targetUserId: stranger.id, messageId: undefined }),
  ).rejects.toMatchObject(notFound);
});

test('members cannot report themselves', async ({ server }) => {
  const { author, report } = await createReportScenario(server);

  await expect(report(author)).rejects.toMatchObject({ status: 422 });
});

test("a deleted member's message can be reported and hidden", async ({ server }) => {
  const { author, ben, report, reviewAsOwner, isMessageVisible } =
    await createReportScenario(server);
  await author.request('DELETE', '/me');

  await report(ben, { targetUserId: null });
  await reviewAsOwner('hide');

  expect(await isMessageVisible()).toBe(false);
});

test('the owner reads the note but not who wrote it', async ({ server }) => {
  const { ben, report, getInbox } = await createReportScenario(server);
  await report(ben, { reason: 'other', note: ' Third time this week ' });

  const inbox = await getInbox();

  expect(inbox.openCases[0]!.reports).toEqual([{ reason: 'other', note: 'Third time this week' }]);
  expect(JSON.stringify(inbox)).not.toMatch(new RegExp(`${ben.id}|Ben`));
});

test('the owner hides a message and can restore it later', async ({ server }) => {
  const { ben, report, getInbox, reviewAsOwner, isMessageVisible } =
    await createReportScenario(server);
  await report(ben);

  await reviewAsOwner('hide');
  expect(await isMessageVisible()).toBe(false);
  expect(await getInbox()).toMatchObject({
    openCases: [],
    hiddenCases: [{ message: { body: REPORTED_TEXT } }],
  });

  await reviewAsOwner('restore');
  expect(await isMessageVisible()).toBe(true);
  expect(await getInbox()).toEqual({ openCases: [], hiddenCases: [] });
});

test('closing a case erases its copy of the text and its notes', async ({ server }) => {
  const { ben, report, reviewAsOwner } = await createReportScenario(server);
  await report(ben, { note: 'Third time this week' });

  await reviewAsOwner('dismiss');

  expect(await server.db.select().from(reportCases)).toMatchObject([
    { status: 'dismissed', messageBody: null },
  ]);
  expect(await server.db.select().from(reports)).toMatchObject([{ note: null }]);
});

test('removing the member ends their access and hides the message', async ({ server }) => {
  const { author, ben, groupId, report, reviewAsOwner, isMessageVisible } =
    await createReportScenario(server);
  await report(ben);

  await reviewAsOwner('remove');

  expect((await author.request('GET', `/groups/${groupId}/members`)).status).toBe(404);
  expect(await isMessageVisible()).toBe(false);
});

test("a further report does not undo the owner's restore", async ({ server }) => {
  const { owner, report, reportUntilHidden, reviewAsOwner, isMessageVisible } =
    await createReportScenario(server);
  await reportUntilHidden();
  await reviewAsOwner('restore');

  await report(owner);

  expect(await isMessageVisible()).toBe(true);
});

test('the owner can neither see nor decide a report about themselves', async ({ server }) => {
  const { owner, ben, report, getInbox } = await createReportScenario(server);
  await report(ben, { targetUserId: owner.id, messageId: undefined });
  const [reportCase] = await server.db.select().from(reportCases);

  const review = await owner.request('POST', `/reports/${reportCase!.id}/review`, {
    action: 'dismiss',
  });

  expect(review.status).toBe(404);
  expect((await getInbox()).openCases).toEqual([]);
});
