import type { HistoryEntry, RecentHistory, StoredEntry } from '@wayfellow/core/contracts/weight';
import type { IsoDate } from '@wayfellow/core/dates';
import { fromGrams } from '@wayfellow/core/weight/grams';
import {
  getRecentHistoryStart,
  mergeByDate,
  type MergedWeight,
} from '@wayfellow/core/weight/history';
import { calculateTrend, type DatedWeight } from '@wayfellow/core/weight/trend';
import { and, desc, eq, gte, lt, sql, type SQL } from 'drizzle-orm';
import type { Executor } from '../../db/connection';
import { definePreparedQuery } from '../../db/preparedQuery';
import { users } from '../../db/schema';
import { personalWeighIns, weighIns, weightGoals } from '../../db/schema/weight';
import { createNotFoundError } from '../../lib/apiError';

type WeighInTable = typeof personalWeighIns | typeof weighIns;
type GramsByDate = Record<IsoDate, number>;

const userIdPlaceholder = sql.placeholder('userId');
const firstDatePlaceholder = sql.placeholder('firstDate');

/** In order of precedence: the personal entries, then each journey's, latest end first. */
function selectSources(db: Executor): SQL<GramsByDate[]> {
  const selectGramsByDate = (table: WeighInTable, condition?: SQL): SQL<GramsByDate> => {
    const { userId, date, grams } = table;
    const gramsByDate = db
      .select({ grams: sql`coalesce(json_object_agg(${date}, ${grams}), '{}')` })
      .from(table)
      .where(and(eq(userId, userIdPlaceholder), gte(date, firstDatePlaceholder), condition));
    return sql`${gramsByDate}`;
  };
  const journeys = db
    .select({ grams: selectGramsByDate(weighIns, eq(weighIns.seasonId, weightGoals.seasonId)) })
    .from(weightGoals)
    .where(
      and(
        eq(weightGoals.userId, userIdPlaceholder),
        gte(weightGoals.endDate, firstDatePlaceholder),
      ),
    )
    .orderBy(desc(weightGoals.endDate), weightGoals.seasonId);
  return sql`array_to_json(array_prepend(${selectGramsByDate(personalWeighIns)}, array${journeys}))`;
}

/** A sum of row hashes, so that the earlier rows need not leave the database. Null without rows. */
function selectEarlierChecksum(db: Executor): SQL<string | null> {
  const selectHashes = (table: WeighInTable, sourceHash: SQL): SQL => {
    const seed = sql`(${table.date} - date 'epoch')::bigint + ${sourceHash}`;
    const hashes = db
      .select({ hash: sql`hashint4extended(${table.grams}, ${seed})` })
      .from(table)
      .where(and(eq(table.userId, userIdPlaceholder), lt(table.date, firstDatePlaceholder)));
    return sql`${hashes}`;
  };
  return sql`(select sum(hash)::text from (${selectHashes(personalWeighIns, sql`0`)}
    union all ${selectHashes(weighIns, sql`uuid_hash(${weighIns.seasonId})`)}) as hashes (hash))`;
}

const getWeightsQuery = definePreparedQuery((db) =>
  db
    .select({ sources: selectSources(db), earlierChecksum: selectEarlierChecksum(db) })
    .from(users)
    .where(eq(users.id, userIdPlaceholder))
    .prepare('get_stored_weights'),
);

/** `weights` are those from `firstDate` on, in order of precedence. */
async function getStoredWeights(
  db: Executor,
  userId: string,
  firstDate: IsoDate,
): Promise<{ weights: DatedWeight[]; earlierChecksum: string | null }> {
  const [row] = await getWeightsQuery(db).execute({ userId, firstDate });
  if (!row) throw createNotFoundError();
  const weights = row.sources.flatMap((gramsByDate) =>
    Object.entries(gramsByDate).map(([date, grams]) => ({ date, grams })),
  );
  return { weights, earlierChecksum: row.earlierChecksum };
}

export async function listStoredWeights(db: Executor, userId: string): Promise<DatedWeight[]> {
  return (await getStoredWeights(db, userId, '-infinity')).weights;
}

function toStoredEntry({ date, grams, otherGrams }: MergedWeight): StoredEntry {
  return {
    date,
    kg: fromGrams(grams, 'kg'),
    otherKg: otherGrams.map((value) => fromGrams(value, 'kg')),
  };
}

export async function getHistory(db: Executor, userId: string): Promise<HistoryEntry[]> {
  const entries = mergeByDate(await listStoredWeights(db, userId));
  return calculateTrend(entries).map((entry) => ({
    trendKg: fromGrams(entry.trendGrams, 'kg'),
    ...toStoredEntry(entry),
  }));
}

export async function getRecentHistory(
  db: Executor,
  userId: string,
  today: IsoDate,
): Promise<RecentHistory> {
  const firstDate = getRecentHistoryStart(today);
  const { weights, earlierChecksum } = await getStoredWeights(db, userId, firstDate);
  return { firstDate, weighIns: mergeByDate(weights).map(toStoredEntry), earlierChecksum };
}
