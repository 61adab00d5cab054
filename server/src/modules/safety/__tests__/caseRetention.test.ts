import { DAY_MS } from '@wayfellow/core/dates';
import { expect } from 'vitest';
import { test } from '../../../../../test/support/serverTest';
import { signInModerator } from '../../../../../test/support/testModerator';
import { sendPhotoPost } from '../../../../../test/support/testPhotoPosts';
import { createReportScenario } from '../../../../../test/support/testReports';
import type { TestServer } from '../../../../../test/support/testServer';
import { messages, reportCaseImages, reportCases, reports } from '../../../db/schema';

async function createPhotoCase(server: TestServer) {
  const scenario = await createReportScenario(server);
  const post = await sendPhotoPost(scenario.author, scenario.groupId, 'Look');
  await scenario.report(scenario.ben, { messageId: post.id, note: 'An advert' });
  await scenario.reviewAsOwner('escalate');
  const [{ id: caseId }] = (await scenario.getInbox()).openCases;
  return { ...scenario, post, caseId };
}

test("an open case keeps its notes when the reported member's account is deleted", async ({
  server,
}) => {
  const { author, ben, report, getInbox } = await createReportScenario(server);
  await report(ben, { messageId: undefined, note: 'Follows me home' });

  await author.request('DELETE', '/me');

  expect((await getInbox()).openCases).toMatchObject([
    { target: null, reports: [{ note: 'Follows me home' }] },
  ]);
});

test.for(['/messages/:id', '/me'])(
  "an open case keeps its photo after the author's DELETE %s",
  async (path, { server }) => {
    const { owner, author, post, getInbox } = await createPhotoCase(server);
    const { text } = await owner.request('GET', post.imageUrl!);

    await author.api.sendRequest({ method: 'DELETE', url: path.replace(':id', post.id) });

    const imagePath = (await getInbox()).openCases[0]!.message!.imageUrl!;
    const moderator = await signInModerator(server);
    expect(await owner.request('GET', imagePath)).toMatchObject({ status: 200, text });
    expect(await moderator.request('GET', `/console${imagePath}`)).toMatchObject({
      status: 200,
      text,
    });
  },
);

test('deciding a case erases its copy of the photo', async ({ server }) => {
  const { caseId } = await createPhotoCase(server);

  await (
    await signInModerator(server)
  ).submitForm(`/console/reports/${caseId}`, { action: 'hide' });

  expect(await server.db.$count(reportCaseImages)).toBe(0);
});

test.for([
  {
    ageMs: 90 * DAY_MS - 1,
    expected: { status: 'open', messageBody: 'Look', note: 'An advert', imageCount: 1 },
  },
  {
    ageMs: 90 * DAY_MS,
    expected: { status: 'dismissed', messageBody: null, note: null, imageCount: 0 },
  },
])(
  'an undecided case aged $ageMs ms is $expected.status',
  async ({ ageMs, expected }, { server }) => {
    await createPhotoCase(server);

    await server.setTime(server.clock.now() + ageMs);

    const [{ status, messageBody }] = await server.db.select().from(reportCases);
    const [{ note }] = await server.db.select().from(reports);
    expect({
      status,
      messageBody,
      note,
      imageCount: await server.db.$count(reportCaseImages),
    }).toEqual(expected);
  },
);

test('a message that reports hid stays hidden and restorable when its case expires', async ({
  server,
}) => {
  await (await createReportScenario(server)).reportUntilHidden();

  await server.setTime(server.clock.now() + 90 * DAY_MS);

  expect(await server.db.select().from(messages)).toMatchObject([{ hidden: true }]);
  expect(await (await signInModerator(server)).listCaseIds('/console/hidden')).toHaveLength(1);
});
