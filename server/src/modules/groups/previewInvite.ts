import type { InvitePreview } from '@wayfellow/core/contracts/groups';
import { eq } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { isActiveMembership } from '../../db/conditions';
import { groups, images, memberships } from '../../db/schema';
import { createNotFoundError } from '../../lib/apiError';
import { assertCanJoin, findInvite } from './inviteChecks';
import { isActiveMember } from './memberships';

/** Fails as joining would, so that nobody sees a group that they could not join. */
export async function previewInvite(
  context: ServerContext,
  userId: string,
  inviteText: string,
): Promise<InvitePreview> {
  const { db, clock } = context;
  const invite = await findInvite(context, userId, inviteText);
  const isMember = await isActiveMember(db, invite.groupId, userId);
  if (!isMember) await assertCanJoin({ db, now: clock.now() }, invite, userId);
  const [group] = await db
    .select({
      id: groups.id,
      name: groups.name,
      memberCount: db.$count(memberships, isActiveMembership({ groupId: groups.id })),
      image: images.content,
    })
    .from(groups)
    .leftJoin(images, eq(images.id, groups.imageId))
    .where(eq(groups.id, invite.groupId));
  if (!group) throw createNotFoundError();
  return { ...group, image: group.image?.toString('base64') ?? null, isMember };
}
