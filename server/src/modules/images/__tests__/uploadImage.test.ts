import { groupRoutes } from '@wayfellow/core/contracts/groups';
import { DAY_MS } from '@wayfellow/core/dates';
import { MAX_IMAGE_BYTES } from '@wayfellow/core/limits';
import sharp from 'sharp';
import { expect } from 'vitest';
import { createImage, uploadImage } from '../../../../../test/support/testImages';
import type { TestUser } from '../../../../../test/support/testUsers';
import { images } from '../../../db/schema';
import { test } from '../../groups/__tests__/groupTest';

async function downloadMetadata(user: TestUser, url: string) {
  return sharp((await user.api.sendRequest({ url, responseType: 'arraybuffer' })).data).metadata();
}

async function createPaddedJpeg(byteCount: number) {
  return Buffer.concat([await createImage().jpeg().toBuffer()], byteCount);
}

test('a photo is stored without its metadata', async ({ member, group }) => {
  const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } };
  const bytes = await createImage().withExif(exif).jpeg().toBuffer();

  const { imageUrl } = await uploadImage(member, group.id, { bytes });

  expect(await sharp(bytes).metadata()).toHaveProperty('exif');
  expect(await downloadMetadata(member, imageUrl)).not.toHaveProperty('exif');
});

test('a photo is turned upright and shrunk', async ({ member, group }) => {
  const bytes = await createImage(3200, 800).withMetadata({ orientation: 6 }).jpeg().toBuffer();

  expect(await uploadImage(member, group.id, { bytes })).toMatchObject({
    width: 400,
    height: 1600,
  });
});

test.for(['png', 'webp'] as const)(
  'a %s is stored as a JPEG',
  async (format, { member, group }) => {
    const bytes = await createImage().toFormat(format).toBuffer();

    const { imageUrl } = await uploadImage(member, group.id, { bytes });

    expect(await downloadMetadata(member, imageUrl)).toMatchObject({ format: 'jpeg' });
  },
);

test.for([
  ['an empty body', async () => Buffer.alloc(0)],
  [
    'an SVG',
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  [
    'a truncated large JPEG',
    async () => (await createImage(4000, 3000).jpeg().toBuffer()).subarray(0, 900),
  ],
  ['a TIFF', () => createImage().tiff().toBuffer()],
  [
    'a truncated JPEG',
    async () => (await createImage(800, 800).jpeg().toBuffer()).subarray(0, 900),
  ],
] as const)('%s is rejected', async ([, createBytes], { member, group }) => {
  await expect(uploadImage(member, group.id, { bytes: await createBytes() })).rejects.toMatchObject(
    {
      status: 422,
      code: 'image_unreadable',
    },
  );
});

test('a photo of exactly 10 MB is accepted', async ({ member, group }) => {
  const bytes = await createPaddedJpeg(MAX_IMAGE_BYTES);

  expect(await uploadImage(member, group.id, { bytes })).toMatchObject({ width: 64 });
});

test('a photo above 10 MB is rejected', async ({ server, member, group }) => {
  const response = await server.app.inject({
    method: 'PUT',
    url: `/groups/${group.id}/images/${crypto.randomUUID()}`,
    headers: {
      authorization: `Bearer ${(await member.getTokens()).token}`,
      'content-type': 'image/jpeg',
    },
    payload: await createPaddedJpeg(MAX_IMAGE_BYTES + 1),
  });

  expect(response.statusCode).toBe(413);
});

test('a photo above 50 megapixels is rejected', async ({ member, group }) => {
  const bytes = await createImage(10_000, 5001).jpeg({ optimiseCoding: false }).toBuffer();

  await expect(uploadImage(member, group.id, { bytes })).rejects.toMatchObject({
    status: 413,
    message: expect.stringContaining('50 megapixels'),
  });
});

test('repeating an id returns the first result', async ({ member, group }) => {
  const image = await uploadImage(member, group.id);
  const bytes = await createImage(10, 10).jpeg().toBuffer();

  expect(await uploadImage(member, group.id, { imageId: image.id, bytes })).toEqual(image);
});

test("another member's image id is rejected", async ({ owner, member, group }) => {
  const image = await uploadImage(member, group.id);

  await expect(uploadImage(owner, group.id, { imageId: image.id })).rejects.toMatchObject({
    status: 409,
  });
});

test('the scheduled task deletes only the uploads that were never attached', async ({
  server,
  owner,
  group,
}) => {
  const { id: imageId } = await uploadImage(owner, group.id);
  await owner.call(groupRoutes.updateGroup, { params: { id: group.id }, body: { imageId } });
  await uploadImage(owner, group.id);

  await server.setTime(server.clock.now() + DAY_MS);

  expect(await server.db.select({ id: images.id }).from(images)).toEqual([{ id: imageId }]);
});

test('an encoding that needs over 150 MB to decode has a lower pixel limit', async ({
  member,
  group,
}) => {
  const bytes = await createImage(6000, 6000)
    .jpeg({ progressive: true, chromaSubsampling: '4:4:4' })
    .toBuffer();

  await expect(uploadImage(member, group.id, { bytes })).rejects.toMatchObject({
    status: 413,
    params: { maxMegapixels: 25 },
  });
});

test('a photo wider than 20,000 pixels is rejected', async ({ member, group }) => {
  const bytes = await createImage(20_001, 10).png().toBuffer();

  await expect(uploadImage(member, group.id, { bytes })).rejects.toMatchObject({ status: 413 });
});
