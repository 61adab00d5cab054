import type { Season } from '@wayfellow/core/contracts/seasons';
import type { IsoDate } from '@wayfellow/core/dates';
import { countSeasonWeeks, getSeasonStatus } from '@wayfellow/core/seasons';
import { eq, sql } from 'drizzle-orm';
import type { ServerContext } from '../../context';
import { definePreparedQuery, type Executor } from '../../database';
import { seasons, type SeasonRow } from './tables';

const getSeasonQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(seasons)
    .where(eq(seasons.id, sql.placeholder('seasonId')))
    .prepare('get_season'),
);

export async function findSeason(db: Executor, seasonId: string): Promise<SeasonRow | undefined> {
  const [season] = await getSeasonQuery(db).execute({ seasonId });
  return season;
}

export async function findSeasonGroupId(
  { db }: ServerContext,
  seasonId: string,
): Promise<string | undefined> {
  return (await findSeason(db, seasonId))?.groupId;
}

/** Members' writes take `share`; finalising and cancelling take `update`, which waits for them. */
export async function lockSeason(
  tx: Executor,
  seasonId: string,
  strength: 'share' | 'update',
): Promise<SeasonRow | undefined> {
  const [season] = await tx.select().from(seasons).where(eq(seasons.id, seasonId)).for(strength);
  return season;
}

export function toSeason(
  { finalizedAt, createdAt, ...columns }: SeasonRow,
  today: IsoDate,
): Season {
  return {
    ...columns,
    weeks: countSeasonWeeks(columns),
    status: getSeasonStatus(columns, today),
    isFinal: finalizedAt !== null,
    createdAt: createdAt.toISOString(),
  };
}
