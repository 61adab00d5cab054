import { z } from 'zod';
import { idParamsSchema, idSchema } from './common';
import { defineRoute } from './route';

const uploadedImageSchema = z.object({
  id: idSchema,
  imageUrl: z.string(),
  width: z.int(),
  height: z.int(),
});

const profilePhotoSchema = z.object({ userId: idSchema, imageUrl: z.string() });

export type ProfilePhoto = z.infer<typeof profilePhotoSchema>;
export type UploadedImage = z.infer<typeof uploadedImageSchema>;

/** A path on the API; fetching it needs the bearer token. */
export function getImageUrl(imageId: string): string {
  return `/images/${imageId}`;
}

export function getProfilePhotoUrl(photoId: string): string {
  return `/profile-photos/${photoId}`;
}

export const imageRoutes = {
  uploadImage: defineRoute({
    method: 'PUT',
    path: '/groups/:id/images/:imageId',
    access: 'groupMember',
    summary: 'Upload a JPEG, PNG or WebP photo as the raw request body',
    params: idParamsSchema.extend({ imageId: idSchema }),
    response: uploadedImageSchema,
  }),
  listProfilePhotos: defineRoute({
    method: 'GET',
    path: '/profile-photos',
    access: 'user',
    summary: 'List the profile photos that the viewer may see, their own included',
    response: z.object({ photos: z.array(profilePhotoSchema) }),
  }),
  setProfilePhoto: defineRoute({
    method: 'PUT',
    path: '/me/photo',
    access: 'user',
    summary: "Set the viewer's profile photo from a JPEG, PNG or WebP as the raw request body",
    response: profilePhotoSchema,
  }),
  deleteProfilePhoto: defineRoute({
    method: 'DELETE',
    path: '/me/photo',
    access: 'user',
    summary: "Remove the viewer's profile photo",
  }),
};
