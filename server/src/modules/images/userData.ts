import { eq } from 'drizzle-orm';
import type { ExportSections, ServerContext } from '../../context';
import type { Executor } from '../../db/connection';
import { images, profilePhotos } from '../../db/schema';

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

/** The user's JPEGs, one in memory at a time. */
export async function* readOwnImages(
  db: Executor,
  userId: string,
): AsyncGenerator<{ id: string; content: Buffer }> {
  const { id, content } = images;
  const rows = await db
    .select({ id })
    .from(images)
    .where(eq(images.uploaderId, userId))
    .orderBy(images.createdAt);
  for (const row of rows)
    yield* await db.select({ id, content }).from(images).where(eq(id, row.id));
}

export async function eraseImages(db: Executor, userId: string): Promise<void> {
  await db.delete(images).where(eq(images.uploaderId, userId));
  await db.delete(profilePhotos).where(eq(profilePhotos.userId, userId));
}
