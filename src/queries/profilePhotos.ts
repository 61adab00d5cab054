import type { QueryKey } from '@tanstack/query-core';
import { imageRoutes, type ProfilePhoto } from '@wayfellow/core/contracts/images';
import { fetchHomePart } from '@/api/fetchHomePart';
import { uploadProfilePhoto } from '@/api/uploadPhoto';
import type { PhotoFiles } from '@/services/photos';
import type { QueryContext, QueryDefinition } from './queryContext';
import { refreshQueries } from './refreshQueries';

const PROFILE_PHOTOS_KEY: QueryKey = ['profilePhotos'];

/** One list serves every avatar, so no other response carries a photo or goes stale with one. */
export function createProfilePhotosQuery({ api }: QueryContext): QueryDefinition<ProfilePhoto[]> {
  return { queryKey: PROFILE_PHOTOS_KEY, queryFn: () => fetchHomePart(api, 'photos') };
}

/** Applies a change without waiting for a socket event. A null `imageUrl` removes the photo. */
export function cacheProfilePhoto(
  { queryClient }: QueryContext,
  userId: string,
  imageUrl: string | null,
): void {
  queryClient.setQueryData<ProfilePhoto[]>(PROFILE_PHOTOS_KEY, (photos = []) => [
    ...photos.filter((photo) => photo.userId !== userId),
    ...(imageUrl === null ? [] : [{ userId, imageUrl }]),
  ]);
  // Also cancels a fetch that began before the change and would overwrite it.
  void queryClient.invalidateQueries({ queryKey: PROFILE_PHOTOS_KEY });
}

export async function setProfilePhoto(
  context: QueryContext,
  photoFiles: PhotoFiles,
  fileName: string,
): Promise<void> {
  const { userId, imageUrl } = await uploadProfilePhoto(context.api, photoFiles, fileName);
  cacheProfilePhoto(context, userId, imageUrl);
}

export async function deleteProfilePhoto(context: QueryContext): Promise<void> {
  await context.api.call(imageRoutes.deleteProfilePhoto);
  cacheProfilePhoto(context, context.userId, null);
}

export function registerProfilePhotoInvalidation({
  socket,
  queryClient,
  refreshScheduler,
}: QueryContext): void {
  socket.subscribe('joined', () => refreshScheduler.schedule(PROFILE_PHOTOS_KEY));
  for (const type of ['group.changed', 'membership.ended', 'blocks.changed'] as const)
    socket.subscribe(type, () => refreshQueries(queryClient, PROFILE_PHOTOS_KEY));
}
