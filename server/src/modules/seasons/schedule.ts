import { randomUUID } from 'node:crypto';
import type { NewSeason, Season } from '@wayfellow/core/contracts/seasons';
import { addDays, type IsoDate } from '@wayfellow/core/dates';
import { findFreeStartDate, getWeekEndDate, MAX_START_DELAY_DAYS } from '@wayfellow/core/seasons';
import { desc, eq } from 'drizzle-orm';
import type { Viewer } from '../../access/access';
import type { ServerContext } from '../../context';
import type { Executor } from '../../db/connection';
import { seasons } from '../../db/schema';
import type { Transaction } from '../../db/transaction';
import {
  ApiError,
  createFieldError,
  createIdTakenError,
  createNotFoundError,
} from '../../lib/apiError';
import { getLatestMemberDate, runOwnerTransaction } from '../groups';
import { findSeason, toSeason } from './records';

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
  if (startDate < today)
    throw createFieldError('startDate', `Expected ${today} or later`, 'season_start_in_past');
  if (startDate > addDays(today, MAX_START_DELAY_DAYS)) {
    throw createFieldError(
      'startDate',
      `Expected at most ${MAX_START_DELAY_DAYS} days after ${today}`,
      'season_start_too_late',
    );
  }
  const seasonsOfType = groupSeasons.filter((season) => season.type === type);
  if (findFreeStartDate(seasonsOfType, startDate, weeks) !== startDate) {
    throw new ApiError(
      409,
      'season_overlap',
      `The ${weeks} weeks from ${startDate} overlap another season of type ${type}`,
    );
  }
}

export function createSeason(
  context: ServerContext,
  viewer: Viewer,
  groupId: string,
  newSeason: NewSeason,
): Promise<Season> {
  const { id = randomUUID(), type, startDate, weeks } = newSeason;
  return runOwnerTransaction(
    context,
    { groupId, ownerId: viewer.id },
    async ({ db, now, publish }) => {
      const groupSeasons = await listSeasons(db, viewer, groupId);
      const existingSeason = groupSeasons.find((candidate) => candidate.id === id);
      if (existingSeason) return existingSeason;

      assertSchedulable(newSeason, groupSeasons, viewer.today);
      const endDate = getWeekEndDate(startDate, weeks);
      const [row] = await db
        .insert(seasons)
        .values({ id, groupId, type, startDate, endDate, createdAt: new Date(now) })
        .onConflictDoNothing()
        .returning();
      if (!row) throw createIdTakenError(id);
      publish('group.changed', { groupId });
      return toSeason(row, viewer.today);
    },
  );
}

/** Throws unless the season has begun for no member. The caller holds the group's lock. */
export async function deleteScheduledSeason(
  { db, now, publish }: Transaction,
  seasonId: string,
): Promise<void> {
  const season = await findSeason(db, seasonId);
  if (!season) throw createNotFoundError();
  const { groupId, startDate } = season;
  if ((await getLatestMemberDate(db, groupId, now)) >= startDate) {
    throw new ApiError(409, 'season_begun', `startDate ${startDate} has begun for a member`);
  }
  await db.delete(seasons).where(eq(seasons.id, seasonId));
  publish('group.changed', { groupId });
}
