import { sumBy } from '@wayfellow/core/collections';
import type { Recap } from '@wayfellow/core/contracts/motivation';
import { getWeekEnd, getWeekStart, listDates, type IsoDate } from '@wayfellow/core/dates';
import { calculateConsistency } from '@wayfellow/core/motivation/awards';
import { sumWeekSteps, type MemberWeek } from '@wayfellow/core/motivation/improvement';
import {
  calculateWeekScores,
  findWeekAwards,
  getLatestRecapWeek,
  isRecapProvisional,
  listTrailMovements,
} from '@wayfellow/core/motivation/recap';
import type { DaySteps } from '@wayfellow/core/motivation/trailProgress';
import type { Viewer, ViewerMembership } from '../../access/access';
import type { ServerContext } from '../../context';
import { getGroupWeek } from './groupWeek';

function summarizeViewerWeek(
  member: MemberWeek,
  viewerDays: readonly DaySteps[],
  weekStart: IsoDate,
): Recap['viewer'] {
  return {
    steps: sumWeekSteps(member),
    previousSteps: sumBy(viewerDays, (day) => (day.date < weekStart ? day.steps : 0)),
    points: member.points,
    activeDayCount: calculateConsistency(member.dailySteps).activeDayCount,
    days: listDates(weekStart, getWeekEnd(weekStart)).map((date) => ({
      date,
      steps: viewerDays.find((day) => day.date === date)?.steps ?? 0,
    })),
  };
}

/** Null for a week that has not ended for the viewer, or that ended before the group's first steps. */
export async function getRecap(
  { db, clock }: ServerContext,
  viewer: Viewer,
  { groupId, joinedDate }: ViewerMembership,
  dateInWeek: IsoDate | undefined,
): Promise<Recap | null> {
  const latestWeekStart = getLatestRecapWeek(viewer.today);
  const weekStart = getWeekStart(dateInWeek ?? latestWeekStart);
  if (weekStart > latestWeekStart) return null;

  const lastDate = getWeekEnd(weekStart);
  const { members, firstScoredDate, steps, previousSteps, erasedCandidates, trails, viewerDays } =
    await getGroupWeek(db, { groupId, weekStart, viewerId: viewer.id });
  if (!firstScoredDate || firstScoredDate > lastDate) return null;

  const viewerWeek = members.find((member) => member.userId === viewer.id);
  const wasMember = viewerWeek !== undefined && joinedDate <= lastDate;
  return {
    weekStart,
    hasEarlierWeek: firstScoredDate < weekStart,
    isProvisional: isRecapProvisional(weekStart, clock.now()),
    steps,
    previousSteps,
    awards: findWeekAwards([...members.map(calculateWeekScores), ...erasedCandidates]),
    trails: listTrailMovements(trails, weekStart),
    viewer: wasMember ? summarizeViewerWeek(viewerWeek, viewerDays, weekStart) : null,
  };
}
