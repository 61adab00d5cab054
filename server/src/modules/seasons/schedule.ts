import type { NewSeason, Season } from '@wayfellow/core/contracts/seasons';
import { addDays, type IsoDate } from '@wayfellow/core/dates';
import { findFreeStartDate, getWeekEndDate, MAX_START_DELAY_DAYS } from '@wayfellow/core/seasons';
import { desc, eq } from 'drizzle-orm';
import type { Viewer } from '../../access';
import type { ServerContext } from '../../context';
import { runTransaction, type Executor } from '../../database';
import { ApiError, createFieldError, createNotFoundError } from '../../lib/apiError';
import { lockOwnedGroup } from '../groups/lockGroup';
import { getLatestMemberDate } from '../groups/targets';
import { eraseUnusedGoals } from '../weight/erasure';
import { lockSeason, toSeason } from './records';
import { seasons } from './tables';

export async function listSeasons(
  db: Executor,
  viewer: Viewer,
  groupId: string,
): Promise<Season[]> {
  const rows = await db
    .select()
    .from(seasons)
    .where(eq(seasons.groupId, groupId))
    .orderBy(desc(seasons.startDate), seasons.type);
  return rows.map((row) => toSeason(row, viewer.today));
}

function assertSchedulable(
  { type, startDate, weeks }: NewSeason,
  groupSeasons: readonly Season[],
  today: IsoDate,
): void {
  if (startDate < today) throw createFieldError('startDate', 'A season starts today or later.');
  if (startDate > addDays(today, MAX_START_DELAY_DAYS)) {
    throw createFieldError('startDate', 'A season can start at most a year from today.');
  }
  const seasonsOfType = groupSeasons.filter((season) => season.type === type);
  if (findFreeStartDate(seasonsOfType, startDate, weeks) !== startDate) {
    throw new ApiError(
      409,
      'season_overlap',
      'The group already has a season of this kind on some of those days.',
    );
  }
}

export async function createSeason(
  { db, clock, events }: ServerContext,
  viewer: Viewer,
  groupId: string,
  newSeason: NewSeason,
): Promise<Season> {
  const { id, type, startDate, weeks } = newSeason;
  const season = await runTransaction(db, async (tx) => {
    // The lock makes the overlap check and the insert atomic.
    await lockOwnedGroup(tx, { groupId, ownerId: viewer.id });
    const groupSeasons = await listSeasons(tx, viewer, groupId);
    const existingSeason = groupSeasons.find((candidate) => candidate.id === id);
    if (existingSeason) return existingSeason;

    assertSchedulable(newSeason, groupSeasons, viewer.today);
    const endDate = getWeekEndDate(startDate, weeks);
    const [row] = await tx
      .insert(seasons)
      .values({ id, groupId, type, startDate, endDate, createdAt: new Date(clock.now()) })
      .onConflictDoNothing()
      .returning();
    if (!row) throw new ApiError(409, 'id_taken', 'That id is already in use.');
    return toSeason(row, viewer.today);
  });
  events.publish('group.changed', { groupId });
  return season;
}

export async function cancelSeason(
  { db, clock, events }: ServerContext,
  groupId: string,
  seasonId: string,
): Promise<void> {
  await runTransaction(db, async (tx) => {
    const season = await lockSeason(tx, seasonId, 'update');
    if (!season) throw createNotFoundError();
    if ((await getLatestMemberDate(tx, groupId, clock.now())) >= season.startDate) {
      throw new ApiError(409, 'season_begun', 'This season has already begun for a member.');
    }
    await eraseUnusedGoals(tx, seasonId);
    await tx.delete(seasons).where(eq(seasons.id, seasonId));
  });
  events.publish('group.changed', { groupId });
}
