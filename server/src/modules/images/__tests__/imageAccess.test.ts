import { randomUUID } from 'node:crypto';
import { groupRoutes, type Group } from '@wayfellow/core/contracts/groups';
import { expect } from 'vitest';
import { createGroup } from '../../../../../test/support/testGroups';
import { uploadImage } from '../../../../../test/support/testImages';
import type { TestUser } from '../../../../../test/support/testUsers';
import { images, messages } from '../../../db/schema';
import { joinGroup, listGroups, test } from '../../groups/__tests__/groupTest';

function getStatuses(imageUrl: string, users: TestUser[]) {
  return Promise.all(users.map(async (user) => (await user.request('GET', imageUrl)).status));
}

function setGroupImage(owner: TestUser, { id }: Group, imageId: string | null) {
  return owner.call(groupRoutes.updateGroup, { params: { id }, body: { imageId } });
}

async function postImage(author: TestUser, group: Group) {
  const image = await uploadImage(author, group.id);
  const message = { id: randomUUID(), kind: 'post', body: 'The view', imageId: image.id };
  await author.api.sendRequest({
    method: 'POST',
    url: `/groups/${group.id}/messages`,
    data: message,
  });
  return { ...image, messageId: message.id };
}

test('an unattached image is served to its uploader only', async ({ owner, member, group }) => {
  const { imageUrl } = await uploadImage(member, group.id);

  expect(await getStatuses(imageUrl, [member, owner])).toEqual([200, 404]);
});

test("a group's image is served to its members only", async ({
  owner,
  member,
  outsider,
  group,
}) => {
  const { imageUrl } = await setGroupImage(owner, group, (await uploadImage(owner, group.id)).id);

  expect(await getStatuses(imageUrl!, [member, outsider])).toEqual([200, 404]);
});

test("removing a group's image deletes it", async ({ server, owner, group }) => {
  await setGroupImage(owner, group, (await uploadImage(owner, group.id)).id);

  await setGroupImage(owner, group, null);

  expect(await server.db.$count(images)).toBe(0);
});

test("a group's image is erased with its uploader's account", async ({
  server,
  owner,
  member,
  group,
}) => {
  await setGroupImage(owner, group, (await uploadImage(owner, group.id)).id);

  await owner.request('DELETE', '/me');

  expect(await listGroups(member)).toMatchObject([{ imageUrl: null }]);
  expect(await server.db.$count(images)).toBe(0);
});

test('an image from another group cannot be attached', async ({ owner, group }) => {
  const image = await uploadImage(owner, (await createGroup(owner)).id);

  await expect(setGroupImage(owner, group, image.id)).rejects.toMatchObject({ status: 422 });
});

test("a message's image cannot be attached again", async ({ owner, group }) => {
  const image = await postImage(owner, group);

  await expect(setGroupImage(owner, group, image.id)).rejects.toMatchObject({ status: 422 });
});

test("a message's image is withheld from a member who blocks its author", async ({
  owner,
  member,
  outsider,
  group,
}) => {
  await joinGroup(outsider, group.inviteCode);
  const { imageUrl } = await postImage(member, group);

  await outsider.request('PUT', `/blocks/${member.id}`);

  expect(await getStatuses(imageUrl, [owner, outsider])).toEqual([200, 404]);
});

test("a hidden message's image is served to the owner only", async ({
  server,
  owner,
  member,
  group,
}) => {
  const { imageUrl } = await postImage(member, group);

  await server.db.update(messages).set({ hidden: true });

  expect(await getStatuses(imageUrl, [owner, member])).toEqual([200, 404]);
});

test("the owner's own hidden image is served to nobody", async ({
  server,
  owner,
  member,
  group,
}) => {
  const { imageUrl } = await postImage(owner, group);

  await server.db.update(messages).set({ hidden: true });

  expect(await getStatuses(imageUrl, [owner, member])).toEqual([404, 404]);
});

test("a deleted message's image is served to nobody", async ({ owner, member, group }) => {
  const { imageUrl, messageId } = await postImage(member, group);

  await member.request('DELETE', `/messages/${messageId}`);

  expect(await getStatuses(imageUrl, [owner, member])).toEqual([404, 404]);
});
