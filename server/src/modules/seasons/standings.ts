import type { LeaderboardRow } from '@wayfellow/core/contracts/scores';
import type { Standing, Standings } from '@wayfellow/core/contracts/seasons';
import type { IsoDate } from '@wayfellow/core/dates';
import { buildFinale } from '@wayfellow/core/motivation/finale';
import { rankByPoints } from '@wayfellow/core/ranking';
import { findMemberTeam } from '@wayfellow/core/teams/lineup';
import type { Viewer } from '../../access/access';
import type { ServerContext } from '../../context';
import type { Executor } from '../../db/connection';
import type { SeasonRow } from '../../db/schema';
import { createNotFoundError } from '../../lib/apiError';
import { rankMembers } from '../scores';
import { listJourneyTotals } from '../weight';
import { omitBlockers } from './journeyVisibility';
import { findSeason, toSeason } from './records';
import { listFinalResults, type SeasonResult } from './results';
import { addSummaries } from './summaries';
import { listTeamStandings } from './teamStandings';

/** A championship lists the active members who had joined by its last day. */
export function rankChampionship(
  db: Executor,
  { groupId, startDate, endDate, today }: SeasonRow & { today?: IsoDate },
  now: number,
): Promise<LeaderboardRow[]> {
  return rankMembers(db, {
    groupId,
    firstDate: startDate,
    lastDate: endDate,
    joinedBy: endDate,
    today,
    now,
  });
}

async function calculateStandings(
  db: Executor,
  season: SeasonRow,
  now: number,
): Promise<Standing[]> {
  return season.type === 'championship'
    ? rankChampionship(db, season, now)
    : rankByPoints(await listJourneyTotals(db, season, now));
}

/** What would be stored if the season became final at `now`. */
export async function calculateResults(
  db: Executor,
  season: SeasonRow,
  now: number,
): Promise<SeasonResult[]> {
  return addSummaries(db, season, await calculateStandings(db, season, now));
}

function listStandingRows(
  db: Executor,
  season: SeasonRow,
  { now, today }: { now: number; today: IsoDate },
): Promise<SeasonResult[]> {
  if (season.finalizedAt) return listFinalResults(db, season, now);
  if (today > season.endDate) return calculateResults(db, season, now);
  return calculateStandings(db, season, now);
}

export async function getStandings(
  { db, clock }: ServerContext,
  viewer: Viewer,
  seasonId: string,
): Promise<Standings> {
  const season = await findSeason(db, seasonId);
  if (!season) throw createNotFoundError();
  const rows = await listStandingRows(db, season, { now: clock.now(), today: viewer.today });
  const viewerSeason = toSeason(season, viewer.today);
  if (season.type === 'weight_journey')
    return { season: viewerSeason, rows: await omitBlockers(db, viewer.id, rows) };
  const teams = await listTeamStandings(db, seasonId);
  const teamRows = rows.map((row) => ({ ...row, team: findMemberTeam(teams, row.userId) }));
  return { season: viewerSeason, rows: teamRows, teams, finale: buildFinale(rows, season.totals) };
}
