import type { RouteResponse } from '@wayfellow/core/contracts/route';
import type { ReportCase, safetyRoutes } from '@wayfellow/core/contracts/safety';
import { and, asc, desc, eq, isNull, or, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { groups, messages, reportCases } from '../../db/schema';
import type { OwnerRequest } from '../groups';
import { defineCaseReader, type CaseDetails } from './caseQueries';

const INBOX_PAGE = { limit: 100, offset: 0 };

const isAwaitingOwner = and(
  eq(reportCases.status, 'open'),
  or(
    isNull(reportCases.ownerAction),
    eq(reportCases.ownerAction, 'escalate'),
    reportCases.hasNewReports,
  ),
);
const isHiddenByOwner = eq(reportCases.hiddenBy, 'owner');

export function isReviewableByOwner({
  groupId,
  ownerId,
}: Record<keyof OwnerRequest, string | Placeholder>): SQL | undefined {
  return and(
    eq(reportCases.groupId, groupId),
    sql`${reportCases.targetUserId} is distinct from ${ownerId}`,
    sql`${reportCases.escalationCause} is distinct from 'about_owner'`,
    or(isAwaitingOwner, isHiddenByOwner),
  );
}

const isInInbox = isReviewableByOwner({
  groupId: sql.placeholder('groupId'),
  ownerId: sql.placeholder('ownerId'),
});
const readOpenCases = defineCaseReader(
  'list_owner_open_cases',
  and(isInInbox, isAwaitingOwner),
  asc(reportCases.sequence),
  INBOX_PAGE,
);
const readHiddenCases = defineCaseReader(
  'list_owner_hidden_cases',
  and(isInInbox, isHiddenByOwner, eq(messages.erased, false)),
  desc(reportCases.sequence),
  INBOX_PAGE,
);

function toReportCase(row: CaseDetails): ReportCase {
  const { id, targetUserId, targetName } = row;
  const imageUrl = row.hasImage ? `/reports/${id}/image` : undefined;
  const message = {
    body: row.messageBody ?? '',
    imageUrl: imageUrl ?? null,
    hidden: row.hiddenBy !== null,
    erased: row.isMessageErased,
  };
  return {
    id,
    target:
      targetUserId && targetName
        ? { userId: targetUserId, displayName: targetName, isMember: row.isTargetMember }
        : null,
    message: row.messageId ? message : null,
    profilePhotoUrl: row.messageId ? undefined : imageUrl,
    reports: row.reports,
    isEscalated: row.escalationCause !== null && row.status === 'open',
    createdAt: row.createdAt.toISOString(),
  };
}

export async function getReviewInbox(
  { db }: ServerContext,
  { groupId, ownerId }: OwnerRequest,
): Promise<RouteResponse<typeof safetyRoutes.getReviewInbox>> {
  const placeholders = { groupId, ownerId };
  const [openRows, hiddenRows] = await Promise.all([
    readOpenCases(db, placeholders),
    readHiddenCases(db, placeholders),
  ]);
  return { openCases: openRows.map(toReportCase), hiddenCases: hiddenRows.map(toReportCase) };
}

/** Not the whole room, where the frame would tell the reported member when they were reported. */
export async function notifyOwner({ db, sockets }: ServerContext, groupId: string): Promise<void> {
  if (!sockets.hasRoom(groupId)) return;
  const [group] = await db
    .select({ ownerId: groups.ownerId })
    .from(groups)
    .where(eq(groups.id, groupId));
  if (group) sockets.sendToUser(group.ownerId, { type: 'group.changed', data: { groupId } });
}
