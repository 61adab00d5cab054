import type { ReportCase } from '@wayfellow/core/contracts/safety';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { definePreparedQuery, type Executor } from '../../database';
import { createNotFoundError } from '../../lib/apiError';
import { users } from '../accounts/tables';
import { messages } from '../feed/tables';
import { groups, memberships } from '../groups/tables';
import { images } from '../images/tables';
import { reportCases, reports, type CaseRow } from './tables';

export interface CaseDetails extends CaseRow {
  groupName: string | null;
  targetName: string | null;
  isTargetMember: boolean;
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
  placeholders: { limit: number; offset: number },
) => Promise<CaseDetails[]>;

/** `condition` may refer to `reportCases` and `messages`, and to further placeholders. */
export function defineCaseReader(name: string, condition: SQL | undefined, order: SQL): CaseReader {
  const getQuery = definePreparedQuery((db) =>
    db
      .select({
        ...getTableColumns(reportCases),
        messageBody: sql<string | null>`coalesce(${reportCases.messageBody}, ${messages.body})`,
        groupName: groups.name,
        targetName: users.displayName,
        isTargetMember: sql<boolean>`${memberships.status} is not distinct from 'active'`,
        hasImage: sql<boolean>`${messages.imageId} is not null`,
        isMessageErased: sql<boolean>`coalesce(${messages.erased}, true)`,
        reports: caseReportsSql,
      })
      .from(reportCases)
      .leftJoin(groups, eq(groups.id, reportCases.groupId))
      .leftJoin(users, eq(users.id, reportCases.targetUserId))
      .leftJoin(
        memberships,
        and(eq(memberships.groupId, groups.id), eq(memberships.userId, users.id)),
      )
      .leftJoin(messages, eq(messages.id, reportCases.messageId))
      .where(condition)
      .orderBy(order)
      .limit(sql.placeholder('limit'))
      .offset(sql.placeholder('offset'))
      .prepare(name),
  );
  return (db, placeholders) => getQuery(db).execute(placeholders);
}

export async function findCaseGroupId(
  { db }: ServerContext,
  caseId: string,
): Promise<string | undefined> {
  const [reportCase] = await db
    .select({ groupId: reportCases.groupId })
    .from(reportCases)
    .where(eq(reportCases.id, caseId));
  return reportCase?.groupId;
}

/** Returns the reported message's JPEG, provided that the case meets `isReviewable`. */
export async function readCaseImage(
  db: Executor,
  caseId: string,
  isReviewable: SQL | undefined,
): Promise<Buffer> {
  const [image] = await db
    .select({ content: images.content })
    .from(reportCases)
    .innerJoin(messages, eq(messages.id, reportCases.messageId))
    .innerJoin(images, eq(images.id, messages.imageId))
    .where(and(eq(reportCases.id, caseId), isReviewable));
  if (!image) throw createNotFoundError();
  return image.content;
}
