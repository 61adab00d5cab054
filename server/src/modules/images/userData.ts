import { eq } from 'drizzle-orm';
import type { ExportSections, ServerContext } from '../../context';
import type { Executor } from '../../db/connection';
import { images } from '../../db/schema';

export async function exportImages({ db }: ServerContext, userId: string): Promise<ExportSections> {
  const { id, groupId, width, height, createdAt } = images;
  return {
    images: await db
      .select({ id, groupId, width, height, createdAt })
      .from(images)
      .where(eq(images.uploaderId, userId))
      .orderBy(createdAt),
  };
}

export async function eraseImages(db: Executor, userId: string): Promise<void> {
  await db.delete(images).where(eq(images.uploaderId, userId));
}
