import { dataRightsRoutes } from '@wayfellow/core/contracts/dataRights';
import { safetyRoutes } from '@wayfellow/core/contracts/safety';
import { expect } from 'vitest';
import { test } from '../../../../../test/support/serverTest';
import { listBodies, sendChat } from '../../../../../test/support/testMessages';
import { createReportScenario, REPORTED_TEXT } from '../../../../../test/support/testReports';
import { openTestSocket } from '../../../../../test/support/testSocket';

test("a block outlasts the blocked member's account, for the blocker only", async ({ server }) => {
  const { ben, dev, author, groupId } = await createReportScenario(server);
  await ben.call(safetyRoutes.blockUser, { params: { userId: author.id } });

  await author.call(dataRightsRoutes.deleteMe, { query: {} });

  expect([await listBodies(ben, groupId), await listBodies(dev, groupId)]).toEqual([
    [],
    [REPORTED_TEXT],
  ]);
});

test("a report reaches the owner's socket and not the reported member's", async ({ server }) => {
  const { owner, ben, author, groupId, report } = await createReportScenario(server);
  const ownerSocket = await openTestSocket(owner, groupId);
  // Events arrive in order, so this flushes those of the members' joins.
  await sendChat(ben, groupId, 'Hello');
  await ownerSocket.waitForEvent('message.new');
  const earlierCount = ownerSocket.getEvents('group.changed').length;
  const authorSocket = await openTestSocket(author, groupId);

  await report(ben);
  await ownerSocket.waitForEvent('group.changed', earlierCount + 1);
  await authorSocket.drainFrames();

  expect(authorSocket.getEvents('group.changed')).toEqual([]);
});

test("the owner's inbox does not change when the reporter deletes their account", async ({
  server,
}) => {
  const { ben, report, getInbox } = await createReportScenario(server);
  await report(ben, { note: 'The third advert this week' });
  const expectedInbox = await getInbox();

  await ben.call(dataRightsRoutes.deleteMe, { query: {} });

  expect(await getInbox()).toEqual(expectedInbox);
});
