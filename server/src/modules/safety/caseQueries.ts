import type { ReportCase } from '@wayfellow/core/contracts/safety';
import {
  and,
  eq,
  getTableColumns,
  isNotNull,
  or,
  sql,
  type Placeholder,
  type SQL,
} from 'drizzle-orm';
import { isActiveMembership } from '../../db/conditions';
import type { Executor } from '../../db/connection';
import { definePreparedQuery } from '../../db/preparedQuery';
import {
  groups,
  images,
  memberships,
  messages,
  reportCaseImages,
  reportCases,
  reports,
  users,
  type CaseRow,
} from '../../db/schema';
import { createNotFoundError } from '../../lib/apiError';

export interface CaseDetails extends CaseRow {
  groupName: string | null;
  targetName: string | null;
  isTargetMember: boolean;
  isTargetSuspended: boolean;
  targetSuspensionReason: string | null;
  hasImage: boolean;
  isMessageErased: boolean;
  reports: ReportCase['reports'];
}

// Ordered by their random ids, so that the order reveals nothing about the reporters.
const caseReportsSql = sql<CaseDetails['reports']>`(
  select json_agg(json_build_object('reason', ${reports.reason}, 'note', ${reports.note}) order by ${reports.id})
  from ${reports} where ${reports.caseId} = ${reportCases.id}
)`;

type CaseReader = (
  db: Executor,
  placeholders: Record<string, string | number>,
) => Promise<CaseDetails[]>;

type Page = Record<'limit' | 'offset', number | Placeholder>;

const PAGE_PLACEHOLDERS: Page = {
  limit: sql.placeholder('limit'),
  offset: sql.placeholder('offset'),
};

/**
 * `condition` may refer to `reportCases` and `messages`, and to further placeholders. Pass a constant
 * `page` where there is one: an unknown offset can make PostgreSQL plan every execution again.
 */
export function defineCaseReader(
  name: string,
  condition: SQL | undefined,
  order: SQL,
  page = PAGE_PLACEHOLDERS,
): CaseReader {
  const getQuery = definePreparedQuery((db) =>
    db
      .select({
        ...getTableColumns(reportCases),
        messageBody: sql<string | null>`coalesce(${reportCases.messageBody}, ${messages.body})`,
        groupName: groups.name,
        targetName: users.displayName,
        isTargetMember: sql<boolean>`${memberships.userId} is not null`,
        isTargetSuspended: sql<boolean>`${users.status} is not distinct from 'suspended'`,
        targetSuspensionReason: users.suspensionReason,
        hasImage: sql<boolean>`coalesce(${reportCaseImages.caseId}, ${messages.imageId}) is not null`,
        isMessageErased: sql<boolean>`coalesce(${messages.erased}, true)`,
        reports: caseReportsSql,
      })
      .from(reportCases)
      .leftJoin(groups, eq(groups.id, reportCases.groupId))
      .leftJoin(users, eq(users.id, reportCases.targetUserId))
      .leftJoin(memberships, isActiveMembership({ groupId: groups.id, userId: users.id }))
      .leftJoin(messages, eq(messages.id, reportCases.messageId))
      .leftJoin(reportCaseImages, eq(reportCaseImages.caseId, reportCases.id))
      // With the status as a parameter, only a plan made for each execution can use the partial index.
      .where(sql`${condition}`.inlineParams())
      .orderBy(order)
      .limit(page.limit)
      .offset(page.offset)
      .prepare(name),
  );
  return (db, placeholders) => getQuery(db).execute(placeholders);
}

/** Returns the reported JPEG, provided that the case meets `isReviewable`. */
export async function readCaseImage(
  db: Executor,
  caseId: string,
  isReviewable: SQL | undefined,
): Promise<Buffer> {
  const [image] = await db
    .select({
      content: sql<Buffer | null>`coalesce(${reportCaseImages.content}, ${images.content})`,
    })
    .from(reportCases)
    .leftJoin(reportCaseImages, eq(reportCaseImages.caseId, reportCases.id))
    .leftJoin(messages, eq(messages.id, reportCases.messageId))
    .leftJoin(images, eq(images.id, messages.imageId))
    .where(and(eq(reportCases.id, caseId), isReviewable));
  if (!image?.content) throw createNotFoundError();
  return image.content;
}

export const isEscalatedCase = isNotNull(reportCases.escalationCause);
export const isAwaitingModerator = and(eq(reportCases.status, 'open'), isEscalatedCase);

export const isHiddenByModerator = eq(reportCases.hiddenBy, 'moderator');

export const isReviewableByModerator = or(isAwaitingModerator, isHiddenByModerator);
