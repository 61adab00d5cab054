import type * as FileSystem from 'expo-file-system';
import type * as ImageManipulator from 'expo-image-manipulator';
import type * as ImagePicker from 'expo-image-picker';
import { loadQueuedPhotoFilter } from '@/client/queue/queuedPhotos';
import type { KeyValueStorage } from '../clientServices';
import type { PhotoFiles, PhotoPicker } from '../photos';

export type FileSystemLibrary = Pick<typeof FileSystem, 'Directory' | 'File' | 'Paths'>;

interface PhotoPickerOptions {
  fileSystem: FileSystemLibrary;
  imagePicker: Pick<typeof ImagePicker, 'launchImageLibraryAsync'>;
  imageManipulator: Pick<typeof ImageManipulator, 'ImageManipulator' | 'SaveFormat'>;
  createId(): string;
}

const PHOTO_DIRECTORY_NAME = 'photos';
const MAX_SIDE_PX = 1600;
const JPEG_QUALITY = 0.8;

/**
 * The system may purge the cache while a post waits in the queue, so photos are kept in the
 * document directory, which the native configuration excludes from backups.
 */
function getPhotoFile({ File, Paths }: FileSystemLibrary, fileName: string): FileSystem.File {
  return new File(Paths.document, PHOTO_DIRECTORY_NAME, fileName);
}

export function createPhotoFiles(fileSystem: FileSystemLibrary): PhotoFiles {
  return {
    getUri: (fileName) => getPhotoFile(fileSystem, fileName).uri,
    readBytes: (fileName) => getPhotoFile(fileSystem, fileName).arrayBuffer(),
    async remove(fileName) {
      const file = getPhotoFile(fileSystem, fileName);
      if (file.exists) file.delete();
    },
  };
}

/** Call at launch. Deletes the photos that a killed app had picked and not yet queued. */
export async function removeOrphanedPhotos(
  fileSystem: FileSystemLibrary,
  storage: KeyValueStorage,
): Promise<void> {
  const directory = new fileSystem.Directory(fileSystem.Paths.document, PHOTO_DIRECTORY_NAME);
  if (!directory.exists) return;
  // Listed before the await, so that a photo picked in this launch is never included.
  const files = directory.list();
  const isQueued = await loadQueuedPhotoFilter(storage);
  for (const file of files) {
    if (file.exists && !isQueued(file.name)) file.delete();
  }
}

export function createPhotoPicker(options: PhotoPickerOptions): PhotoPicker {
  const { fileSystem, imagePicker, imageManipulator, createId } = options;

  /** Re-encoding also drops the EXIF metadata, GPS coordinates included. */
  async function saveResizedCopy(uri: string): Promise<ImageManipulator.ImageResult> {
    const context = imageManipulator.ImageManipulator.manipulate(uri);
    // The picker may report a size of 0, so the size comes from the decoded, upright image.
    const { width, height } = await context.renderAsync();
    if (Math.max(width, height) > MAX_SIDE_PX) {
      context.resize(width >= height ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX });
    }
    const image = await context.renderAsync();
    return image.saveAsync({ format: imageManipulator.SaveFormat.JPEG, compress: JPEG_QUALITY });
  }

  return {
    async pickPhoto({ isSquare }) {
      const { assets } = await imagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsEditing: isSquare,
        aspect: [1, 1],
      });
      const pickedUri = assets?.[0]?.uri;
      if (!pickedUri) return null;

      const { uri, width, height } = await saveResizedCopy(pickedUri);
      // The picker's full-size copy in the cache directory still has the metadata.
      new fileSystem.File(pickedUri).delete();
      const fileName = `${createId()}.jpg`;
      const photoFile = getPhotoFile(fileSystem, fileName);
      photoFile.parentDirectory.create({ idempotent: true });
      await new fileSystem.File(uri).move(photoFile);
      return { fileName, width, height };
    },
  };
}
