import { expect } from 'vitest';
import { test } from '../../../../../test/support/serverTest';
import {
  createImage,
  downloadImage,
  setProfilePhoto,
} from '../../../../../test/support/testImages';
import { signInModerator } from '../../../../../test/support/testModerator';
import { createReportScenario } from '../../../../../test/support/testReports';
import type { TestServer } from '../../../../../test/support/testServer';
import { profilePhotos, reportCaseImages } from '../../../db/schema';

async function createPhotoScenario(server: TestServer) {
  const scenario = await createReportScenario(server);
  const { imageUrl } = await setProfilePhoto(scenario.author);
  return {
    ...scenario,
    content: await downloadImage(scenario.author, imageUrl),
    reportMember: (reporter = scenario.ben) => scenario.report(reporter, { messageId: null }),
    getCasePhotoUrl: async () => (await scenario.getInbox()).openCases[0]!.profilePhotoUrl,
  };
}

test('the owner reviews the photo as it was reported, also across a block', async ({ server }) => {
  const { owner, author, content, reportMember, getCasePhotoUrl } =
    await createPhotoScenario(server);
  await owner.request('PUT', `/blocks/${author.id}`);
  await reportMember();

  await author.request('DELETE', '/me/photo');

  expect(await downloadImage(owner, (await getCasePhotoUrl())!)).toEqual(content);
});

test.for([
  ['hide', 0],
  ['dismiss', 1],
  ['remove', 1],
] as const)(
  "the owner's action %s leaves %i photos",
  async ([action, expectedCount], { server }) => {
    const { reportMember, reviewAsOwner } = await createPhotoScenario(server);
    await reportMember();

    await reviewAsOwner(action);

    expect(await server.db.$count(profilePhotos)).toBe(expectedCount);
    expect(await server.db.$count(reportCaseImages)).toBe(0);
  },
);

test.for(['hide', 'suspend'])(
  'a moderator sees the photo, and removes it with %s',
  async (action, { server }) => {
    const { reportMember, reviewAsOwner } = await createPhotoScenario(server);
    await reportMember();
    await reviewAsOwner('escalate');
    const moderator = await signInModerator(server);
    const casePath = `/console/reports/${(await moderator.listCaseIds())[0]}`;
    expect((await moderator.request('GET', '/console/queue')).text).toContain('Remove photo');
    expect((await moderator.request('GET', `${casePath}/image`)).status).toBe(200);

    await moderator.submitForm(casePath, { action, reason: 'Explicit photo' });

    expect(await server.db.$count(profilePhotos)).toBe(0);
  },
);

test('a photo that has replaced the reported one is not removed', async ({ server }) => {
  const { author, reportMember, reviewAsOwner } = await createPhotoScenario(server);
  await reportMember();
  await setProfilePhoto(author, await createImage().negate().jpeg().toBuffer());

  await reviewAsOwner('hide');

  expect(await server.db.$count(profilePhotos)).toBe(1);
});

test("hiding a message leaves its author's photo", async ({ server }) => {
  const { ben, report, reviewAsOwner } = await createPhotoScenario(server);
  await report(ben);

  await reviewAsOwner('hide');

  expect(await server.db.$count(profilePhotos)).toBe(1);
});

test('reporting a former member does not reveal their photo', async ({ server }) => {
  const { owner, author, groupId, reportMember, getCasePhotoUrl } =
    await createPhotoScenario(server);
  await author.request('DELETE', `/groups/${groupId}/members/${author.id}`);

  await reportMember(owner);

  expect(await getCasePhotoUrl()).toBeUndefined();
});

test("a blocked owner's own report does not reveal the photo", async ({ server }) => {
  const { owner, author, reportMember, getCasePhotoUrl } = await createPhotoScenario(server);
  await author.request('PUT', `/blocks/${owner.id}`);

  await reportMember(owner);

  expect(await getCasePhotoUrl()).toBeUndefined();
});

test("deleting the account erases an open case's copy of the photo", async ({ server }) => {
  const { author, reportMember } = await createPhotoScenario(server);
  await reportMember();

  await author.request('DELETE', '/me');

  expect(await server.db.$count(reportCaseImages)).toBe(0);
});
