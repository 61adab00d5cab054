import { addDays, getWeekEnd, type IsoDate } from '@wayfellow/core/dates';
import { listChampions } from '@wayfellow/core/motivation/finale';
import {
  HIGHLIGHT_WINDOW_DAYS,
  type ChampionshipFacts,
  type GroupFacts,
  type MemberFacts,
} from '@wayfellow/core/motivation/highlights';
import { getLatestRecapWeek } from '@wayfellow/core/motivation/recap';
import type { DaySteps } from '@wayfellow/core/motivation/trailProgress';
import { and, between, desc, eq, gte, isNotNull, lte, sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { isActiveMembership, isCountedScore } from '../db/conditions';
import type { Executor } from '../db/connection';
import {
  dayScores,
  groups,
  memberships,
  messages,
  seasonResults,
  seasons,
  streaks,
  type SeasonRow,
} from '../db/schema';
import { getMemberDate } from '../lib/memberCalendar';
import { getCalendar } from '../modules/accounts';
import { getTrailState } from '../modules/motivation';
import { rankMembers } from '../modules/scores';
import { listTeamStandings } from '../modules/seasons';

function listMemberFacts(db: Executor, groupId: string, today: IsoDate): Promise<MemberFacts[]> {
  const completedDates = db
    .select({ date: sql`${dayScores.date}::text` })
    .from(dayScores)
    .where(
      and(
        isCountedScore,
        gte(dayScores.date, addDays(today, -HIGHLIGHT_WINDOW_DAYS)),
        isNotNull(dayScores.dailyCompletedAt),
      ),
    );
  const bestTwoDays = db
    .select({ day: sql`json_build_object('date', ${dayScores.date}, 'steps', ${dayScores.steps})` })
    .from(dayScores)
    .where(isCountedScore)
    .orderBy(desc(dayScores.steps), dayScores.date)
    .limit(2);
  return db
    .select({
      userId: memberships.userId,
      joinedDate: memberships.joinedDate,
      isFounder: sql<boolean>`${memberships.joinedAt} = ${groups.createdAt}`,
      streak: sql<number>`coalesce(${streaks.current}, 0)`,
      lastCompletedDate: streaks.lastCompletedDate,
      completedDates: sql<IsoDate[]>`array${completedDates}`,
      bestTwoDays: sql<DaySteps[]>`array${bestTwoDays}`,
    })
    .from(memberships)
    .innerJoin(groups, eq(groups.id, memberships.groupId))
    .leftJoin(streaks, and(eq(streaks.groupId, groups.id), eq(streaks.userId, memberships.userId)))
    .where(isActiveMembership({ groupId }))
    .orderBy(memberships.joinedAt);
}

async function getChampionshipFacts(
  { db, clock }: ServerContext,
  season: SeasonRow,
  today: IsoDate,
): Promise<ChampionshipFacts> {
  const { id, groupId, startDate } = season;
  const yesterday = addDays(today, -1);
  const rows = season.finalizedAt
    ? await db
        .select({
          userId: sql<string>`coalesce(${seasonResults.userId}, ${seasonResults.id})`,
          rank: seasonResults.rank,
          points: seasonResults.points,
        })
        .from(seasonResults)
        .where(eq(seasonResults.seasonId, id))
    : await rankMembers(db, {
        groupId,
        firstDate: startDate,
        lastDate: yesterday,
        today: yesterday,
        now: clock.now(),
      });
  const [announcement] = await db
    .select({ userId: messages.authorId })
    .from(messages)
    .where(
      and(
        eq(messages.groupId, groupId),
        gte(messages.createdAt, season.createdAt),
        sql`${messages.highlight} @> ${{ type: 'new_leader', seasonId: id }}`,
      ),
    )
    .orderBy(desc(messages.createdAt))
    .limit(1);
  const teams = season.finalizedAt ? await listTeamStandings(db, id) : [];
  return {
    ...season,
    isFinal: season.finalizedAt !== null,
    leaders: rows.filter(({ rank, points }) => rank === 1 && points > 0),
    winningTeamNames: listChampions(teams).map(({ name }) => name),
    announcedLeaderId: announcement?.userId ?? null,
  };
}

/** Reads nothing about a Weight Journey. */
export async function getGroupFacts(
  context: ServerContext,
  group: { id: string; ownerId: string },
): Promise<GroupFacts> {
  const { db, clock } = context;
  const today = getMemberDate(await getCalendar(db, group.ownerId), clock.now());
  const lastWeekStart = getLatestRecapWeek(today);
  const championships = await db
    .select()
    .from(seasons)
    .where(
      and(
        eq(seasons.groupId, group.id),
        eq(seasons.type, 'championship'),
        lte(seasons.startDate, today),
        gte(seasons.endDate, addDays(today, -7)),
      ),
    );
  const [lastWeek] = await db
    .select({ steps: sql<number>`sum(${dayScores.steps})::int` })
    .from(dayScores)
    .where(
      and(
        eq(dayScores.groupId, group.id),
        between(dayScores.date, lastWeekStart, getWeekEnd(lastWeekStart)),
      ),
    );
  return {
    today,
    members: await listMemberFacts(db, group.id, today),
    championships: await Promise.all(
      championships.map((season) => getChampionshipFacts(context, season, today)),
    ),
    trail: (await getTrailState(db, group.id, today)).trail,
    lastWeekSteps: lastWeek?.steps ?? 0,
  };
}
