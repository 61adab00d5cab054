import { groupRoutes } from '@wayfellow/core/contracts/groups';
import { safetyRoutes } from '@wayfellow/core/contracts/safety';
import sharp from 'sharp';
import { expect } from 'vitest';
import { uploadImage } from '../../../../../test/support/testImages';
import type { TestUser } from '../../../../../test/support/testUsers';
import { joinGroup, listGroups, test } from './groupTest';

function previewInvite(user: TestUser, code: string | null) {
  return user.call(groupRoutes.previewInvite, { body: { code: code! } });
}

test("a preview has only the group's name, image and size", async ({ outsider, group }) => {
  const { body } = await outsider.request('POST', '/groups/preview', { code: group.inviteUrl });

  expect(body).toEqual({
    id: group.id,
    name: group.name,
    memberCount: 2,
    image: null,
    isMember: false,
  });
});

test('a preview creates no membership', async ({ outsider, group }) => {
  await previewInvite(outsider, group.inviteCode);

  expect(await listGroups(outsider)).toEqual([]);
});

test("a preview has the group's image", async ({ owner, outsider, group }) => {
  const { id: imageId } = await uploadImage(owner, group.id);
  await owner.call(groupRoutes.updateGroup, { params: group, body: { imageId } });

  const { image } = await previewInvite(outsider, group.inviteCode);

  expect(await sharp(Buffer.from(image!, 'base64')).metadata()).toMatchObject({
    format: 'jpeg',
    width: 64,
  });
});

test('an expired invite has no preview', async ({ server, outsider, group }) => {
  await server.setTime(group.inviteExpiresAt!);

  await expect(previewInvite(outsider, group.inviteCode)).rejects.toMatchObject({
    code: 'invite_expired',
  });
});

test('a user whom the owner blocks gets no preview', async ({ owner, member, group }) => {
  await owner.call(safetyRoutes.blockUser, { params: { userId: member.id } });
  await member.request('DELETE', `/groups/${group.id}/members/${member.id}`);

  await expect(previewInvite(member, group.inviteCode)).rejects.toMatchObject({
    code: 'join_refused',
  });
});

test('wrong codes in previews count against the limit for joining', async ({ outsider, group }) => {
  for (let index = 0; index < 10; index += 1)
    await outsider.request('POST', '/groups/preview', { code: 'ABCD2345' });

  await expect(joinGroup(outsider, group.inviteCode)).rejects.toMatchObject({ status: 429 });
});

test('extending keeps the code and restarts its lifetime', async ({ server, owner, group }) => {
  await server.setTime('2026-03-10T08:17:00.000Z');

  expect(await owner.call(groupRoutes.extendInvite, { params: group })).toEqual({
    ...group,
    memberCount: 2,
    inviteExpiresAt: '2026-03-24T08:17:00.000Z',
  });
});

test('an expired code works again once it is extended', async ({
  server,
  owner,
  outsider,
  group,
}) => {
  await server.setTime('2026-03-20T08:17:00.000Z');

  await owner.call(groupRoutes.extendInvite, { params: group });

  expect(await joinGroup(outsider, group.inviteCode)).toMatchObject({ id: group.id });
});
