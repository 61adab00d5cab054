import { imageRoutes, type UploadedImage } from '@wayfellow/core/contracts/images';
import { MINUTE_MS } from '@wayfellow/core/dates';
import type { PhotoFiles } from '@/services/photos';
import type { Api } from './api';

const UPLOAD_TIMEOUT_MS = MINUTE_MS;

interface PhotoUpload {
  groupId: string;
  /** Made by the phone, so that repeating the upload stores nothing twice. */
  imageId: string;
  fileName: string;
}

export async function uploadPhoto(
  api: Api,
  photoFiles: PhotoFiles,
  { groupId, imageId, fileName }: PhotoUpload,
): Promise<UploadedImage> {
  return api.call(
    imageRoutes.uploadImage,
    { params: { id: groupId, imageId } },
    {
      headers: { 'Content-Type': 'image/jpeg' },
      data: await photoFiles.readBytes(fileName),
      timeout: UPLOAD_TIMEOUT_MS,
    },
  );
}
