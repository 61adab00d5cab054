import { imageRoutes } from '@wayfellow/core/contracts/images';
import sharp from 'sharp';
import { expect, onTestFinished } from 'vitest';
import { test } from '../../../../../test/support/serverTest';
import { createArchive } from '../../../../../test/support/testExports';
import { createGroup } from '../../../../../test/support/testGroups';
import {
  createImage,
  downloadImage,
  setProfilePhoto,
} from '../../../../../test/support/testImages';
import { startTestServer, type TestServer } from '../../../../../test/support/testServer';
import { createUser, type TestUser } from '../../../../../test/support/testUsers';

/** Ana has a photo, and is in Ben's group. */
async function createFriends(server: TestServer) {
  const [ana, ben] = [await createUser(server, 'Ana'), await createUser(server, 'Ben')];
  const group = await createGroup(ben, [ana]);
  return { ana, ben, group, photo: await setProfilePhoto(ana) };
}

async function getAccess(viewer: TestUser, { imageUrl }: { imageUrl: string }) {
  const { photos } = await viewer.call(imageRoutes.listProfilePhotos);
  return {
    isListed: photos.some((photo) => photo.imageUrl === imageUrl),
    status: (await viewer.request('GET', imageUrl)).status,
  };
}

const VISIBLE = { isListed: true, status: 200 };
const HIDDEN = { isListed: false, status: 404 };

test('a photo is stored as a small square JPEG without metadata', async ({ server }) => {
  const ana = await createUser(server, 'Ana');
  const upload = await createImage(1600, 1200)
    .withExif({ IFD0: { Model: 'Camera' } })
    .png()
    .toBuffer();

  const { imageUrl } = await setProfilePhoto(ana, upload);

  const metadata = await sharp(await downloadImage(ana, imageUrl)).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 288, height: 288 });
  expect(metadata.exif).toBeUndefined();
});

test('an unreadable upload leaves the photo as it was', async ({ server }) => {
  const { ana, ben, photo } = await createFriends(server);

  await expect(setProfilePhoto(ana, Buffer.from('<svg/>'))).rejects.toMatchObject({
    code: 'image_unreadable',
  });

  expect(await getAccess(ben, photo)).toEqual(VISIBLE);
});

test('a repeated upload keeps the URL', async ({ server }) => {
  const { ana, photo } = await createFriends(server);

  expect(await setProfilePhoto(ana)).toEqual(photo);
});

test('a new photo replaces the old one under a new URL', async ({ server }) => {
  const { ana, ben, photo } = await createFriends(server);

  const newPhoto = await setProfilePhoto(ana, await createImage().negate().jpeg().toBuffer());

  expect(await getAccess(ben, newPhoto)).toEqual(VISIBLE);
  expect(await getAccess(ben, photo)).toEqual(HIDDEN);
});

test.for(['/me/photo', '/me'])('DELETE %s removes the photo', async (path, { server }) => {
  const { ana, ben, photo } = await createFriends(server);

  await ana.request('DELETE', path);

  expect(await getAccess(ben, photo)).toEqual(HIDDEN);
});

test("a member of a friend's other group cannot see the photo", async ({ server }) => {
  const { ben, photo } = await createFriends(server);
  const cleo = await createUser(server, 'Cleo');

  await createGroup(ben, [cleo]);

  expect(await getAccess(cleo, photo)).toEqual(HIDDEN);
});

test.for(['ana', 'ben'] as const)(
  'the photo is hidden once %s has left the only shared group',
  async (name, { server }) => {
    const { group, photo, ...users } = await createFriends(server);
    if (name === 'ben')
      await users.ben.request('PUT', `/groups/${group.id}/owner`, { userId: users.ana.id });

    await users[name].request('DELETE', `/groups/${group.id}/members/${users[name].id}`);

    expect(await getAccess(users.ben, photo)).toEqual(HIDDEN);
    expect(await getAccess(users.ana, photo)).toEqual(VISIBLE);
  },
);

test('a member of two shared groups is listed once', async ({ server }) => {
  const { ana, ben, photo } = await createFriends(server);

  await createGroup(ana, [ben]);

  expect((await ben.call(imageRoutes.listProfilePhotos)).photos).toEqual([photo]);
});

test("a block hides each member's photo from the other", async ({ server }) => {
  const { ana, ben, photo } = await createFriends(server);
  const blockerPhoto = await setProfilePhoto(ben);

  await ben.request('PUT', `/blocks/${ana.id}`);

  expect(await getAccess(ben, photo)).toEqual(HIDDEN);
  expect(await getAccess(ana, blockerPhoto)).toEqual(HIDDEN);
});

test("the export's archive holds the photo", async ({ server }) => {
  const { ana, photo } = await createFriends(server);

  const { files } = await createArchive(ana);

  expect(files['profile-photo.jpg']).toEqual(await downloadImage(ana, photo.imageUrl));
});

test('uploads count toward the daily photo quota', async () => {
  const server = await startTestServer({ settings: { PHOTO_MB_PER_DAY: '1' } });
  onTestFinished(server.stop);
  const ana = await createUser(server, 'Ana');
  const upload = Buffer.concat([await createImage().jpeg().toBuffer(), Buffer.alloc(600_000)]);
  await setProfilePhoto(ana, upload);

  await expect(setProfilePhoto(ana, upload)).rejects.toMatchObject({ status: 429 });
});
