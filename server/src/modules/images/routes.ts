import { idParamsSchema } from '@wayfellow/core/contracts/common';
import { getImageUrl, getProfilePhotoUrl, imageRoutes } from '@wayfellow/core/contracts/images';
import { MAX_IMAGE_BYTES } from '@wayfellow/core/limits';
import type { FastifyInstance } from 'fastify';
import type { Viewer } from '../../access/access';
import { addRoute } from '../../addRoute';
import type { ServerContext } from '../../context';
import {
  deleteOwnProfilePhoto,
  listProfilePhotos,
  readProfilePhoto,
  setProfilePhoto,
} from './profilePhotos';
import { readImage } from './readImage';
import { uploadImage } from './uploadImage';

const DOWNLOADS = [
  {
    path: getImageUrl(':id'),
    access: 'groupMember',
    summary: "Download a group's or a message's image as a JPEG",
    readContent: readImage,
  },
  {
    path: getProfilePhotoUrl(':id'),
    access: 'user',
    summary: 'Download a profile photo as a JPEG',
    readContent: readProfilePhoto,
  },
] as const;

/** Within this module's scope a body is raw bytes, whatever its Content-Type claims. */
function acceptRawBodies(app: FastifyInstance): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));
  app.addHook('onRoute', (route) => {
    route.bodyLimit = MAX_IMAGE_BYTES;
  });
}

export function registerImageRoutes(app: FastifyInstance, context: ServerContext): void {
  acceptRawBodies(app);

  addRoute(app, imageRoutes.uploadImage, (request) => {
    const { viewer, params, body = Buffer.alloc(0) }: typeof request & { body?: Buffer } = request;
    const upload = { imageId: params.imageId, groupId: params.id, uploaderId: viewer.id };
    return uploadImage(context, upload, body);
  });

  addRoute(app, imageRoutes.listProfilePhotos, async ({ viewer }) => ({
    photos: await listProfilePhotos(context.db, { viewerId: viewer.id }),
  }));
  addRoute(app, imageRoutes.setProfilePhoto, (request) => {
    const { viewer, body = Buffer.alloc(0) }: typeof request & { body?: Buffer } = request;
    return setProfilePhoto(context, viewer.id, body);
  });
  addRoute(app, imageRoutes.deleteProfilePhoto, ({ viewer }) =>
    deleteOwnProfilePhoto(context, viewer.id),
  );

  for (const { path, access, summary, readContent } of DOWNLOADS) {
    app.get<{ Params: { id: string } }>(
      path,
      {
        config: { access },
        schema: { summary, security: [{ bearer: [] }], params: idParamsSchema },
      },
      async (request, reply) => {
        const viewer = request.getDecorator<Viewer>('viewer');
        const content = await readContent(context, request.params.id, viewer.id);
        return reply.type('image/jpeg').send(content);
      },
    );
  }
}
