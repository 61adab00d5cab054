import { idSchema } from '@wayfellow/core/contracts/common';
import { eq, getTableName, sql } from 'drizzle-orm';
import type { Executor } from '../db/connection';
import { definePreparedQuery } from '../db/preparedQuery';
import { images, messages, reportCases, seasons } from '../db/schema';
type GroupLookup = (db: Executor, id: string) => Promise<string | undefined>;

function defineGroupLookup(
  table: typeof messages | typeof images | typeof seasons | typeof reportCases,
): GroupLookup {
  const getQuery = definePreparedQuery((db) =>
    db
      .select({ groupId: table.groupId })
      .from(table)
      .where(eq(table.id, sql.placeholder('id')))
      .prepare(`find_group_of_${getTableName(table)}`),
  );
  return async (db, id) => (await getQuery(db).execute({ id }))[0]?.groupId;
}

/** By the first segment of a route's path, which says what its `:id` parameter identifies. */
const GROUP_LOOKUPS: Record<string, GroupLookup> = {
  groups: async (_db, id) => id,
  messages: defineGroupLookup(messages),
  images: defineGroupLookup(images),
  seasons: defineGroupLookup(seasons),
  reports: defineGroupLookup(reportCases),
};

export interface Resource {
  collection: string;
  id: string | undefined;
}

/** Undefined, which denies access, for an unknown collection and for a malformed or unknown id. */
export async function findResourceGroupId(
  db: Executor,
  { collection, id }: Resource,
): Promise<string | undefined> {
  const validId = idSchema.safeParse(id).data;
  return validId && GROUP_LOOKUPS[collection]?.(db, validId);
}
