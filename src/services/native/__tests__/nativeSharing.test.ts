import { ARCHIVE_FILE } from '@wayfellow/core/contracts/dataRights';
import { afterEach, expect, test, vi } from 'vitest';
import { createNativeSharing } from '../nativeSharing';
import { createFakeFileSystem } from './fakeFileSystem';

const EXPORT_FILE = {
  fileName: 'export.json',
  mimeType: 'application/json',
  content: '{"kg":81.4}',
  encoding: 'utf8',
};

function setUpSharing(platform, { fileSystem, contentsByUri } = createFakeFileSystem()) {
  const shareAsync = vi.fn(async (uri) => contentsByUri.get(uri));
  const captureView = vi.fn(async () => 'iVBORw0KGgo=');
  const sharing = createNativeSharing({
    fileSystem,
    fileSharing: { shareAsync },
    textSharing: { share: vi.fn() },
    captureView,
    platform,
  });
  return { sharing, shareAsync, captureView, fileSystem, contentsByUri };
}

afterEach(() => vi.useRealTimers());

test('on iOS the file exists during the share and is deleted after it', async () => {
  const { sharing, shareAsync, contentsByUri } = setUpSharing('ios');

  await sharing.shareFile(EXPORT_FILE);

  expect(shareAsync).toHaveResolvedWith(EXPORT_FILE.content);
  expect(contentsByUri.size).toBe(0);
});

test('a failed share deletes the file', async () => {
  const { sharing, shareAsync, contentsByUri } = setUpSharing('ios');
  shareAsync.mockRejectedValue(new Error('No view controller'));

  await expect(sharing.shareFile(EXPORT_FILE)).rejects.toThrow('No view controller');

  expect(contentsByUri.size).toBe(0);
});

test('on Android the receiving app gets time to read the file before it is deleted', async () => {
  vi.useFakeTimers();
  const { sharing, contentsByUri } = setUpSharing('android');

  await sharing.shareFile(EXPORT_FILE);
  expect(contentsByUri.size).toBe(1);
  vi.runAllTimers();

  expect(contentsByUri.size).toBe(0);
});

test('a file left by a killed app is deleted at the next launch', async () => {
  vi.useFakeTimers();
  const firstLaunch = setUpSharing('android');
  await firstLaunch.sharing.shareFile(EXPORT_FILE);

  const { contentsByUri } = setUpSharing('android', firstLaunch);

  expect(contentsByUri.size).toBe(0);
});

test('a view is captured in memory, shared as a PNG file and then deleted', async () => {
  const { sharing, shareAsync, captureView, contentsByUri } = setUpSharing('ios');
  const view = { current: {} };

  await sharing.sharePicture(view, 'result.png');

  expect(captureView).toHaveBeenCalledWith(view, { format: 'png', result: 'base64' });
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/result\.png$/), {
    mimeType: 'image/png',
  });
  expect(shareAsync).toHaveResolvedWith('iVBORw0KGgo=');
  expect(contentsByUri.size).toBe(0);
});

test('a failed capture opens no share sheet', async () => {
  const { sharing, shareAsync, captureView } = setUpSharing('android');
  captureView.mockRejectedValue(new Error('Failed to capture view snapshot'));

  await expect(sharing.sharePicture({ current: {} }, 'result.png')).rejects.toThrow(
    'Failed to capture',
  );

  expect(shareAsync).not.toHaveBeenCalled();
});

const ARCHIVE_DOWNLOAD = {
  ...ARCHIVE_FILE,
  url: 'https://walk.example.com/archive',
  headers: { Authorization: 'Bearer token' },
};

test('a download is fetched with its headers and shared from its file', async () => {
  const { sharing, shareAsync, fileSystem } = setUpSharing('ios');
  fileSystem.File.downloadFileAsync = async (url, file, { headers }) =>
    file.write(`${url} ${headers.Authorization}`);

  await sharing.shareDownload(ARCHIVE_DOWNLOAD);

  expect(shareAsync).toHaveResolvedWith('https://walk.example.com/archive Bearer token');
});

test('an interrupted download is deleted and not shared', async () => {
  const { sharing, shareAsync, fileSystem, contentsByUri } = setUpSharing('ios');
  fileSystem.File.downloadFileAsync = async (_url, file) => {
    file.write('partial');
    throw new Error('Connection lost');
  };

  await expect(sharing.shareDownload(ARCHIVE_DOWNLOAD)).rejects.toThrow('Connection lost');

  expect(shareAsync).not.toHaveBeenCalled();
  expect(contentsByUri.size).toBe(0);
});
