import { MINUTE_MS } from '@wayfellow/core/dates';
import type * as ExpoSharing from 'expo-sharing';
import type { Share } from 'react-native';
import type { Sharing } from '../sharing';
import type { FileSystemLibrary } from './nativePhotos';

interface SharingOptions {
  fileSystem: FileSystemLibrary;
  fileSharing: Pick<typeof ExpoSharing, 'shareAsync'>;
  textSharing: Pick<typeof Share, 'share'>;
  platform: string;
}

/** Android's share sheet can close before the receiving app has read the file. */
const ANDROID_CLEANUP_DELAY_MS = MINUTE_MS;

/** A shared file can be an export with weights in it, so none outlives its share. */
export function createNativeSharing(options: SharingOptions): Sharing {
  const { fileSystem, fileSharing, textSharing, platform } = options;
  const shareDirectory = new fileSystem.Directory(fileSystem.Paths.cache, 'shared');
  let cleanupTimer: ReturnType<typeof setTimeout> | undefined;

  function deleteSharedFiles(): void {
    clearTimeout(cleanupTimer);
    if (shareDirectory.exists) shareDirectory.delete();
  }

  // The app may have been killed during the last share.
  deleteSharedFiles();

  return {
    async shareText(text) {
      await textSharing.share({ message: text });
    },
    async shareFile({ fileName, mimeType, content, encoding }) {
      deleteSharedFiles();
      shareDirectory.create();
      try {
        const file = new fileSystem.File(shareDirectory, fileName);
        file.create();
        file.write(content, { encoding });
        await fileSharing.shareAsync(file.uri, { mimeType });
      } finally {
        if (platform === 'android')
          cleanupTimer = setTimeout(deleteSharedFiles, ANDROID_CLEANUP_DELAY_MS);
        else deleteSharedFiles();
      }
    },
  };
}
