import {
  imageRoutes,
  type ProfilePhoto,
  type UploadedImage,
} from '@wayfellow/core/contracts/images';
import { MINUTE_MS } from '@wayfellow/core/dates';
import type { AxiosRequestConfig } from 'axios';
import type { PhotoFiles } from '@/services/photos';
import type { Api } from './api';

const UPLOAD_TIMEOUT_MS = MINUTE_MS;

interface PhotoUpload {
  groupId: string;
  /** Made by the phone, so that repeating the upload stores nothing twice. */
  imageId: string;
  fileName: string;
}

async function buildUploadConfig(
  photoFiles: PhotoFiles,
  fileName: string,
): Promise<AxiosRequestConfig> {
  return {
    headers: { 'Content-Type': 'image/jpeg' },
    data: await photoFiles.readBytes(fileName),
    timeout: UPLOAD_TIMEOUT_MS,
  };
}

export async function uploadPhoto(
  api: Api,
  photoFiles: PhotoFiles,
  { groupId, imageId, fileName }: PhotoUpload,
): Promise<UploadedImage> {
  const input = { params: { id: groupId, imageId } };
  return api.call(imageRoutes.uploadImage, input, await buildUploadConfig(photoFiles, fileName));
}

export async function uploadProfilePhoto(
  api: Api,
  photoFiles: PhotoFiles,
  fileName: string,
): Promise<ProfilePhoto> {
  return api.call(imageRoutes.setProfilePhoto, {}, await buildUploadConfig(photoFiles, fileName));
}
