import type { LeaderboardRow } from '@wayfellow/core/contracts/scores';
import type { Standing, Standings } from '@wayfellow/core/contracts/seasons';
import type { IsoDate } from '@wayfellow/core/dates';
import { rankByPoints } from '@wayfellow/core/ranking';
import type { Viewer } from '../../access/access';
import type { ServerContext } from '../../context';
import type { Executor } from '../../db/connection';
import type { SeasonRow } from '../../db/schema';
import { createNotFoundError } from '../../lib/apiError';
import { rankMembers } from '../scores';
import { listJourneyTotals } from '../weight';
import { omitBlockers } from './journeyVisibility';
import { findSeason, toSeason } from './records';
import { listFinalResults } from './results';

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

export async function calculateStandings(
  db: Executor,
  season: SeasonRow,
  now: number,
): Promise<Standing[]> {
  return season.type === 'championship'
    ? rankChampionship(db, season, now)
    : rankByPoints(await listJourneyTotals(db, season, now));
}

export async function getStandings(
  { db, clock }: ServerContext,
  viewer: Viewer,
  seasonId: string,
): Promise<Standings> {
  const season = await findSeason(db, seasonId);
  if (!season) throw createNotFoundError();
  const rows = season.finalizedAt
    ? await listFinalResults(db, season, clock.now())
    : await calculateStandings(db, season, clock.now());
  const visibleRows =
    season.type === 'weight_journey' ? await omitBlockers(db, viewer.id, rows) : rows;
  return { season: toSeason(season, viewer.today), rows: visibleRows };
}
