import { z } from 'zod';
import { idParamsSchema, idSchema } from './common';
import { defineRoute } from './route';

const uploadedImageSchema = z.object({
  id: idSchema,
  imageUrl: z.string(),
  width: z.int(),
  height: z.int(),
});

export type UploadedImage = z.infer<typeof uploadedImageSchema>;

/** A path on the API; fetching it needs the bearer token. */
export function getImageUrl(imageId: string): string {
  return `/images/${imageId}`;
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
};
