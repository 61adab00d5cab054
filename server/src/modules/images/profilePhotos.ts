import { randomUUID } from 'node:crypto';
import { getProfilePhotoUrl, type ProfilePhoto } from '@wayfellow/core/contracts/images';
import { and, eq, inArray, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { isActiveMembership, isBlocking } from '../../db/conditions';
import type { Executor } from '../../db/connection';
import { aggregateArray, defineJsonQuery, selectObject, type KeyReader } from '../../db/jsonQuery';
import { definePreparedQuery } from '../../db/preparedQuery';
import { memberships, profilePhotos } from '../../db/schema';
import { runTransaction, type Transaction } from '../../db/transaction';
import { logDeletion } from '../../deletionLog';
import { createNotFoundError } from '../../lib/apiError';
import { encodePhoto } from './encodePhoto';
import { consumeUploadLimit } from './uploadImage';

/** Three pixels a point for the largest avatar. */
const SQUARE_SIZE = { width: 288, height: 288, fit: 'cover' } as const;

/** The viewer's own photo, and those of their groups' current members unless either blocks the other. */
function isVisiblePhoto(db: Executor, viewerId: SQLWrapper): SQL | undefined {
  const viewerGroupIds = db
    .select({ groupId: memberships.groupId })
    .from(memberships)
    .where(isActiveMembership({ userId: viewerId }));
  const memberIds = db
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(and(isActiveMembership({}), inArray(memberships.groupId, viewerGroupIds)));
  return and(
    // A union, because with `or` the planner scans every photo.
    sql`${profilePhotos.userId} in (${memberIds} union select ${viewerId}::uuid)`,
    not(isBlocking(viewerId, profilePhotos.userId)),
    not(isBlocking(profilePhotos.userId, viewerId)),
  );
}

export function selectProfilePhotos(db: Executor, viewerId: SQL): SQL<ProfilePhoto[]> {
  const photo = selectObject({
    userId: profilePhotos.userId,
    imageUrl: sql<string>`${getProfilePhotoUrl('')}::text || ${profilePhotos.id}`,
  });
  const photos = db
    .select({ photos: aggregateArray(photo, [profilePhotos.userId]) })
    .from(profilePhotos)
    .where(isVisiblePhoto(db, viewerId));
  return sql`${photos}`;
}

export const listProfilePhotos = defineJsonQuery(
  'list_profile_photos',
  (db, readKey: KeyReader<{ viewerId: string }>) =>
    selectProfilePhotos(db, readKey('viewerId', 'uuid')),
);

const getPhotoQuery = definePreparedQuery((db) =>
  db
    .select({ content: profilePhotos.content })
    .from(profilePhotos)
    .where(
      and(
        eq(profilePhotos.id, sql.placeholder('photoId')),
        isVisiblePhoto(db, sql.placeholder('viewerId')),
      ),
    )
    .prepare('read_profile_photo'),
);

export async function readProfilePhoto(
  { db }: ServerContext,
  photoId: string,
  viewerId: string,
): Promise<Buffer> {
  const [photo] = await getPhotoQuery(db).execute({ photoId, viewerId });
  if (!photo) throw createNotFoundError();
  return photo.content;
}

async function publishPhotoChange({ db, publish }: Transaction, userId: string): Promise<void> {
  const groups = await db
    .select({ groupId: memberships.groupId })
    .from(memberships)
    .where(isActiveMembership({ userId }));
  for (const group of groups) publish('group.changed', group);
}

/** Repeating an upload keeps the photo's URL. */
export async function setProfilePhoto(
  context: ServerContext,
  userId: string,
  bytes: Buffer,
): Promise<ProfilePhoto> {
  await consumeUploadLimit(context, userId);
  const { content } = await encodePhoto(bytes, SQUARE_SIZE);
  return runTransaction(context, { actorId: userId }, async (tx) => {
    const [samePhoto] = await tx.db
      .select({ id: profilePhotos.id })
      .from(profilePhotos)
      .where(and(eq(profilePhotos.userId, userId), eq(profilePhotos.content, content)));
    if (samePhoto) return { userId, imageUrl: getProfilePhotoUrl(samePhoto.id) };

    const photo = { id: randomUUID(), content, createdAt: new Date(tx.now) };
    await tx.db
      .insert(profilePhotos)
      .values({ userId, ...photo })
      .onConflictDoUpdate({ target: profilePhotos.userId, set: photo });
    await publishPhotoChange(tx, userId);
    return { userId, imageUrl: getProfilePhotoUrl(photo.id) };
  });
}

/** With `content`, only if the photo is still that one. The caller holds the user's lock. */
export async function deleteProfilePhoto(
  tx: Transaction,
  userId: string,
  content?: Buffer,
): Promise<void> {
  const deletedRows = await tx.db
    .delete(profilePhotos)
    .where(and(eq(profilePhotos.userId, userId), content && eq(profilePhotos.content, content)))
    .returning({ id: profilePhotos.id });
  if (deletedRows.length > 0) await publishPhotoChange(tx, userId);
}

export async function deleteOwnProfilePhoto(context: ServerContext, userId: string): Promise<void> {
  await runTransaction(context, { actorId: userId }, (tx) => deleteProfilePhoto(tx, userId));
  await logDeletion(context, { kind: 'profilePhoto', userId });
}
