import type { Standing } from '@wayfellow/core/contracts/seasons';
import { rankByPoints } from '@wayfellow/core/ranking';
import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../../db/connection';
import { definePreparedQuery } from '../../db/preparedQuery';
import { blocks } from '../../db/schema';

const getBlockersQuery = definePreparedQuery((db) =>
  db
    .select({ id: blocks.blockerId })
    .from(blocks)
    .where(eq(blocks.blockedId, sql.placeholder('viewerId')))
    .prepare('list_viewer_blockers'),
);

/** Leaves out the members who have blocked the viewer. A gap in the ranks would bound their totals. */
export async function omitBlockers(
  db: Executor,
  viewerId: string,
  rows: readonly Standing[],
): Promise<Standing[]> {
  const blockers = await getBlockersQuery(db).execute({ viewerId });
  const visibleRows = rows.filter(({ userId }) => !blockers.some(({ id }) => id === userId));
  return rankByPoints(visibleRows.map(({ rank, ...row }) => row));
}
