import { and, eq, not, sql } from 'drizzle-orm';
import { isBlocking } from '../../db/conditions';
import type { Executor } from '../../db/connection';
import { profilePhotos, reportCaseImages, type CaseRow } from '../../db/schema';
import type { Transaction } from '../../db/transaction';
import { deleteProfilePhoto } from '../images';

/**
 * Copies the member's profile photo to their case, in place of an earlier copy. It skips a photo that
 * the member withholds from the reporter, who could be the owner who reviews the case.
 */
export async function copyProfilePhoto(
  db: Executor,
  { caseId, userId, reporterId }: Record<'caseId' | 'userId' | 'reporterId', string>,
): Promise<void> {
  await db
    .insert(reportCaseImages)
    .select(
      db
        .select({ caseId: sql`${caseId}::uuid`.as('case_id'), content: profilePhotos.content })
        .from(profilePhotos)
        .where(and(eq(profilePhotos.userId, userId), not(isBlocking(userId, reporterId)))),
    )
    .onConflictDoUpdate({
      target: reportCaseImages.caseId,
      set: { content: sql`excluded.content` },
    });
}

/** Does nothing for a case about a message, or if the member has since replaced the reported photo. */
export async function removeReportedPhoto(
  tx: Transaction,
  { id, messageId, targetUserId }: CaseRow,
): Promise<void> {
  if (messageId || !targetUserId) return;
  const [copy] = await tx.db.select().from(reportCaseImages).where(eq(reportCaseImages.caseId, id));
  if (copy) await deleteProfilePhoto(tx, targetUserId, copy.content);
}
