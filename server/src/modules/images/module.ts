import { eq, lte } from 'drizzle-orm';
import type { ServerModule } from '../../context';
import { clearGroupImages } from '../groups/clearGroupImages';
import { registerImageRoutes } from './routes';
import { images } from './tables';

export const imagesModule: ServerModule = {
  register: registerImageRoutes,
  exportUserData: async ({ db }, userId) => ({
    images: await db
      .select({
        id: images.id,
        groupId: images.groupId,
        width: images.width,
        height: images.height,
        createdAt: images.createdAt,
      })
      .from(images)
      .where(eq(images.uploaderId, userId))
      .orderBy(images.createdAt),
  }),
  async eraseUserData(context, request) {
    await clearGroupImages(context, request);
    await request.tx.delete(images).where(eq(images.uploaderId, request.userId));
  },
  async sweep({ db, clock }) {
    await db.delete(images).where(lte(images.expiresAt, new Date(clock.now())));
  },
};
