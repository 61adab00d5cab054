import { randomUUID } from 'node:crypto';
import type { NewSeason, Season } from '@wayfellow/core/contracts/seasons';
import { addDays, type IsoDate } from '@wayfellow/core/dates';
import {
  canChangeLength,
  findOverlappingSeason,
  getWeekEndDate,
  MAX_START_DELAY_DAYS,
} from '@wayfellow/core/seasons';
import { and, desc, eq, gt, sql } from 'drizzle-orm';
import type { Viewer } from '../../access/access';
import type { ServerContext } from '../../context';
import type { Executor } from '../../db/connection';
import { definePreparedQuery } from '../../db/preparedQuery';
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
import { insertTeams } from './teamSetup';

const getSeasonsQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(seasons)
    .where(
      and(
        eq(seasons.groupId, sql.placeholder('groupId')),
        gt(seasons.startDate, sql.placeholder('startsAfter')),
      ),
    )
    .orderBy(desc(seasons.startDate), seasons.type)
    .prepare('list_seasons'),
);

export async function listSeasons(
  db: Executor,
  viewer: Viewer,
  groupId: string,
  startsAfter: IsoDate = '-infinity',
): Promise<Season[]> {
  const rows = await getSeasonsQuery(db).execute({ groupId, startsAfter });
  return rows.map((row) => toSeason(row, viewer.today));
}

function assertStartDate(startDate: IsoDate, today: IsoDate): void {
  if (startDate < today)
    throw createFieldError('startDate', `Expected ${today} or later`, 'season_start_in_past');
  if (startDate > addDays(today, MAX_START_DELAY_DAYS)) {
    throw createFieldError(
      'startDate',
      `Expected at most ${MAX_START_DELAY_DAYS} days after ${today}`,
      'season_start_too_late',
    );
  }
}

function assertNoOverlap(
  { type, startDate, weeks }: Pick<Season, 'type' | 'startDate' | 'weeks'>,
  groupSeasons: readonly Season[],
): void {
  const seasonsOfType = groupSeasons.filter((season) => season.type === type);
  if (findOverlappingSeason(seasonsOfType, startDate, weeks)) {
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

      assertStartDate(startDate, viewer.today);
      assertNoOverlap(newSeason, groupSeasons);
      const text = { name: newSeason.name || null, prize: newSeason.prize || null };
      const endDate = getWeekEndDate(startDate, weeks);
      const [row] = await db
        .insert(seasons)
        .values({ id, groupId, type, ...text, startDate, endDate, createdAt: new Date(now) })
        .onConflictDoNothing()
        .returning();
      if (!row) throw createIdTakenError(id);
      if (newSeason.teams) await insertTeams(db, row, newSeason.teams);
      publish('group.changed', { groupId });
      return toSeason(row, viewer.today);
    },
  );
}

export function changeSeasonLength(
  context: ServerContext,
  viewer: Viewer,
  { groupId, seasonId, weeks }: { groupId: string; seasonId: string; weeks: number },
): Promise<void> {
  return runOwnerTransaction(context, { groupId, ownerId: viewer.id }, async ({ db, publish }) => {
    const season = await findSeason(db, seasonId);
    if (!season) throw createNotFoundError();
    if (!canChangeLength(season, viewer.today)) {
      throw new ApiError(
        409,
        'season_length_fixed',
        'weeks can change only for a championship, until its first week has ended',
      );
    }
    const otherSeasons = (await listSeasons(db, viewer, groupId)).filter(
      ({ id }) => id !== season.id,
    );
    assertNoOverlap({ ...season, weeks }, otherSeasons);
    await db
      .update(seasons)
      .set({ endDate: getWeekEndDate(season.startDate, weeks) })
      .where(eq(seasons.id, seasonId));
    publish('group.changed', { groupId });
  });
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
