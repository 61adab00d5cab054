import { idParamsSchema } from '@wayfellow/core/contracts/common';
import { imageRoutes } from '@wayfellow/core/contracts/images';
import { MAX_IMAGE_BYTES } from '@wayfellow/core/limits';
import type { FastifyInstance } from 'fastify';
import type { Viewer } from '../../access/access';
import { addRoute } from '../../addRoute';
import type { ServerContext } from '../../context';
import { readImage } from './readImage';
import { uploadImage } from './uploadImage';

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

  app.get<{ Params: { id: string } }>(
    '/images/:id',
    {
      config: { access: 'groupMember' },
      schema: {
        summary: "Download a group's or a message's image as a JPEG",
        security: [{ bearer: [] }],
        params: idParamsSchema,
      },
    },
    async (request, reply) => {
      const viewer = request.getDecorator<Viewer>('viewer');
      const content = await readImage(context, request.params.id, viewer.id);
      return reply.type('image/jpeg').send(content);
    },
  );
}
