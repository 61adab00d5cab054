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
    profilePhotos: await db
      .select({ createdAt: profilePhotos.createdAt })
      .from(profilePhotos)
      .where(eq(profilePhotos.userId, userId)),
  };
}

/** The user's JPEGs under their names in the export's archive, one in memory at a time. */
export async function* readOwnImages(
  db: Executor,
  userId: string,
): AsyncGenerator<{ fileName: string; content: Buffer }> {
  const { id, content } = images;
  const rows = await db
    .select({ id })
    .from(images)
    .where(eq(images.uploaderId, userId))
    .orderBy(images.createdAt);
  for (const row of rows) {
    const [image] = await db.select({ content }).from(images).where(eq(id, row.id));
    if (image) yield { fileName: `photos/${row.id}.jpg`, content: image.content };
  }
  const [photo] = await db.select().from(profilePhotos).where(eq(profilePhotos.userId, userId));
  if (photo) yield { fileName: 'profile-photo.jpg', content: photo.content };
}

export async function eraseImages(db: Executor, userId: string): Promise<void> {
  await db.delete(images).where(eq(images.uploaderId, userId));
  await db.delete(profilePhotos).where(eq(profilePhotos.userId, userId));
}
