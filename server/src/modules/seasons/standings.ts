import type { Standing, Standings } from '@wayfellow/core/contracts/seasons';
import { rankByPoints } from '@wayfellow/core/ranking';
import type { Viewer } from '../../access';
import type { ServerContext } from '../../context';
import type { Executor } from '../../database';
import { createNotFoundError } from '../../lib/apiError';
import { listJourneyTotals } from '../weight/journeyTotals';
import { rankChampionship } from './championship';
import { findSeason, toSeason } from './records';
import { listFinalResults } from './results';
import type { SeasonRow } from './tables';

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
  return { season: toSeason(season, viewer.today), rows };
}
