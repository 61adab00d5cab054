import { DAY_MS } from '@wayfellow/core/dates';
import { expect, onTestFinished, vi } from 'vitest';
import { test } from '../../../../../test/support/serverTest';
import { signInModerator } from '../../../../../test/support/testModerator';
import { createReportScenario } from '../../../../../test/support/testReports';
import {
  MODERATOR_EMAIL,
  startTestServer,
  TEST_SETTINGS,
  type TestServer,
} from '../../../../../test/support/testServer';
import { waitUntil } from '../../../../../test/support/waitUntil';
import { runScheduledTasks } from '../../../plugins/scheduledTasks';

function listModeratorMails(server: TestServer) {
  return server.mailbox.mails.filter((mail) => mail.to === MODERATOR_EMAIL);
}

function waitForMailText(server: TestServer) {
  return waitUntil('the moderator has mail', () => listModeratorMails(server)[0]?.text);
}

test("auto-hiding mails the moderators a link and none of the members' text", async ({
  server,
}) => {
  const { reportUntilHidden } = await createReportScenario(server);

  await reportUntilHidden();

  expect(await waitForMailText(server)).toBe(
    'A Wayfellow report needs review:\n\n- Reported by three members\n\nOpen the queue: http://localhost/console\n',
  );
});

test('the owner passes a case to the moderators', async ({ server }) => {
  const { ben, report, reviewAsOwner, getInbox } = await createReportScenario(server);
  await report(ben);

  await reviewAsOwner('escalate');

  expect(await waitForMailText(server)).toContain('Passed on by the owner');
  expect((await getInbox()).openCases).toMatchObject([{ isEscalated: true }]);
});

test('a report about the owner goes straight to the moderators', async ({ server }) => {
  const { owner, ben, report } = await createReportScenario(server);

  await report(ben, { targetUserId: owner.id, messageId: undefined });

  expect(await waitForMailText(server)).toContain('About the owner');
});

test('a case escalates when the reported member becomes the owner', async ({ server }) => {
  const { owner, ben, dev, groupId, report } = await createReportScenario(server);
  await report(dev, { targetUserId: ben.id, messageId: undefined });
  await owner.request('PUT', `/groups/${groupId}/owner`, { userId: ben.id });

  await runScheduledTasks(server.context);

  expect((await ben.request('GET', `/groups/${groupId}/reports`)).body.openCases).toEqual([]);
  expect(await waitForMailText(server)).toContain('About the owner');
});

test('a case reaches the queue after 24 hours and no sooner', async ({ server }) => {
  const { ben, report } = await createReportScenario(server);
  await report(ben);
  await server.setTime(server.clock.now() + DAY_MS - 1);
  const moderator = await signInModerator(server);
  expect(await moderator.listCaseIds()).toEqual([]);

  await server.setTime(server.clock.now() + 1);

  expect(await moderator.listCaseIds()).toHaveLength(1);
});

test("an escalated case stays in the queue after the owner's decision", async ({ server }) => {
  const { reportUntilHidden, reviewAsOwner } = await createReportScenario(server);
  await reportUntilHidden();

  await reviewAsOwner('restore');

  const moderator = await signInModerator(server);
  expect((await moderator.request('GET', '/console/queue')).text).toContain(
    'The owner restored it',
  );
});

test('escalation mail survives a mail outage and is sent once', async ({ server }) => {
  const { reportUntilHidden } = await createReportScenario(server);
  const sendMail = vi.spyOn(server.mailbox, 'send').mockRejectedValue(new Error('ECONNREFUSED'));
  await reportUntilHidden();
  await waitUntil('the send has failed', () =>
    server.logLines.some((line) => line.includes('Could not send escalation mail')),
  );

  sendMail.mockRestore();
  await Promise.all([runScheduledTasks(server.context), runScheduledTasks(server.context)]);
  await runScheduledTasks(server.context);

  expect(listModeratorMails(server)).toHaveLength(1);
});

test('the owner can still hide a message after passing its case on', async ({ server }) => {
  const { ben, report, reviewAsOwner, isMessageVisible } = await createReportScenario(server);
  await report(ben);
  await reviewAsOwner('escalate');

  await reviewAsOwner('hide');

  expect(await isMessageVisible()).toBe(false);
});

test.for([{ actions: ['escalate'] }, { actions: ['escalate', 'dismiss'] }] as const)(
  'the owner sees a later report after $actions',
  async ({ actions }, { server }) => {
    const { ben, dev, report, reviewAsOwner, getInbox } = await createReportScenario(server);
    await report(ben);
    for (const action of actions) await reviewAsOwner(action);

    await report(dev);

    expect((await getInbox()).openCases[0]!.reports).toHaveLength(2);
  },
);

test('the support address decides cases when no moderator is set', async () => {
  const server = await startTestServer({ settings: { MODERATOR_EMAILS: '' } });
  onTestFinished(server.stop);
  const moderator = await signInModerator(server, TEST_SETTINGS.SUPPORT_EMAIL);
  const { reportUntilHidden, isMessageVisible } = await createReportScenario(server);
  await reportUntilHidden();

  const [caseId] = await moderator.listCaseIds();
  await moderator.submitForm(`/console/reports/${caseId}`, { action: 'restore' });

  expect(await isMessageVisible()).toBe(true);
});
