import { MINUTE_MS } from '@wayfellow/core/dates';
import type * as ExpoSharing from 'expo-sharing';
import type { Share } from 'react-native';
import type { captureRef } from 'react-native-view-shot';
import type { SharedDownload, SharedFile, Sharing } from '../sharing';
import type { FileSystemLibrary } from './nativePhotos';

interface SharingOptions {
  fileSystem: FileSystemLibrary;
  fileSharing: Pick<typeof ExpoSharing, 'shareAsync'>;
  textSharing: Pick<typeof Share, 'share'>;
  captureView: typeof captureRef;
  platform: string;
}

/** Android's share sheet can close before the receiving app has read the file. */
const ANDROID_CLEANUP_DELAY_MS = MINUTE_MS;

/** A shared file can be an export with weights in it, so none outlives its share. */
export function createNativeSharing(options: SharingOptions): Sharing {
  const { fileSystem, fileSharing, textSharing, captureView, platform } = options;
  const shareDirectory = new fileSystem.Directory(fileSystem.Paths.cache, 'shared');
  let cleanupTimer: ReturnType<typeof setTimeout> | undefined;

  function deleteSharedFiles(): void {
    clearTimeout(cleanupTimer);
    if (shareDirectory.exists) shareDirectory.delete();
  }

  async function shareTemporaryFile(
    { fileName, mimeType }: SharedFile | SharedDownload,
    writeFile: (file: InstanceType<FileSystemLibrary['File']>) => unknown,
  ): Promise<void> {
    deleteSharedFiles();
    shareDirectory.create();
    try {
      const file = new fileSystem.File(shareDirectory, fileName);
      await writeFile(file);
      await fileSharing.shareAsync(file.uri, { mimeType });
    } finally {
      if (platform === 'android')
        cleanupTimer = setTimeout(deleteSharedFiles, ANDROID_CLEANUP_DELAY_MS);
      else deleteSharedFiles();
    }
  }

  function shareFile(sharedFile: SharedFile): Promise<void> {
    return shareTemporaryFile(sharedFile, (file) => {
      file.create();
      file.write(sharedFile.content, { encoding: sharedFile.encoding });
    });
  }

  // The app may have been killed during the last share.
  deleteSharedFiles();

  return {
    async shareText(text) {
      await textSharing.share({ message: text });
    },
    shareFile,
    async sharePicture(view, fileName) {
      // Not `tmpfile`, which would leave a copy in the cache until the app closes.
      const content = await captureView(view, { format: 'png', result: 'base64' });
      await shareFile({ fileName, mimeType: 'image/png', content, encoding: 'base64' });
    },
    shareDownload: (download) =>
      shareTemporaryFile(download, (file) =>
        fileSystem.File.downloadFileAsync(download.url, file, { headers: download.headers }),
      ),
  };
}
