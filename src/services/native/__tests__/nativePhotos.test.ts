import { expect, test } from 'vitest';
import { createFakeServer } from '../../../../test/fake/fakeServer';
import { createTestPhone } from '../../../../test/support/testPhone';
import { createPhotoFiles, createPhotoPicker, removeOrphanedPhotos } from '../nativePhotos';
import { createFakeFileSystem } from './fakeFileSystem';

async function pickPhoto(originalSize) {
  const { fileSystem, contentsByUri } = createFakeFileSystem();
  let scale = 1;
  const context = {
    resize({ width, height }) {
      scale = width ? width / originalSize.width : height / originalSize.height;
    },
    async renderAsync() {
      const size = { width: originalSize.width * scale, height: originalSize.height * scale };
      async function saveAsync() {
        contentsByUri.set('/cache/resized.jpg', 'jpeg');
        return { uri: '/cache/resized.jpg', ...size };
      }
      return { ...size, saveAsync };
    },
  };
  const pickerResult = originalSize
    ? { canceled: false, assets: [{ uri: '/cache/picked.heic', width: 0, height: 0 }] }
    : { canceled: true, assets: null };
  if (originalSize) contentsByUri.set('/cache/picked.heic', 'heic');
  const picker = createPhotoPicker({
    fileSystem,
    imagePicker: { launchImageLibraryAsync: async () => pickerResult },
    imageManipulator: {
      ImageManipulator: { manipulate: () => context },
      SaveFormat: { JPEG: 'jpeg' },
    },
    createId: () => 'photo-1',
  });
  return {
    photo: await picker.pickPhoto({ isSquare: false }),
    photoFiles: createPhotoFiles(fileSystem),
    fileSystem,
    contentsByUri,
  };
}

test.each([
  [
    { width: 4000, height: 3000 },
    { width: 1600, height: 1200 },
  ],
  [
    { width: 3000, height: 4000 },
    { width: 1200, height: 1600 },
  ],
  [
    { width: 800, height: 600 },
    { width: 800, height: 600 },
  ],
])('a photo of %o is stored as %o', async (originalSize, expectedSize) => {
  expect((await pickPhoto(originalSize)).photo).toMatchObject(expectedSize);
});

test('a picked photo is stored in the document directory, with no copy left in the cache', async () => {
  const { contentsByUri } = await pickPhoto({ width: 800, height: 600 });

  expect([...contentsByUri.keys()]).toEqual(['/documents/photos/photo-1.jpg']);
});

test('cancelling the picker gives null', async () => {
  expect((await pickPhoto(null)).photo).toBeNull();
});

test('removing a photo twice deletes it without an error', async () => {
  const { photo, photoFiles, contentsByUri } = await pickPhoto({ width: 800, height: 600 });

  await photoFiles.remove(photo.fileName);
  await photoFiles.remove(photo.fileName);

  expect(contentsByUri.size).toBe(0);
});

test('a launch deletes the photos that no queued post refers to', async () => {
  const { photo, fileSystem, contentsByUri } = await pickPhoto({ width: 800, height: 600 });
  contentsByUri.set('/documents/photos/orphan.jpg', 'jpeg');
  const phone = await createTestPhone(createFakeServer(), 'Ana');
  phone.setOnline(false);
  const account = await phone.launchApp();
  await account.queue.enqueue('message', { groupId: 'group-1', kind: 'post', body: 'Hi', photo });
  account.stop();

  await removeOrphanedPhotos(fileSystem, phone.services.storage);

  expect([...contentsByUri.keys()]).toEqual(['/documents/photos/photo-1.jpg']);
});
