import type { MostImproved } from '@wayfellow/core/contracts/motivation';
import { addDays, countDaysBetween, getWeekStart } from '@wayfellow/core/dates';
import {
  calculateBaseline,
  calculateWeekAverage,
  rankImprovements,
} from '@wayfellow/core/motivation/improvement';
import type { Viewer } from '../../access/access';
import type { Executor } from '../../db/connection';
import { createNotFoundError } from '../../lib/apiError';
import { listMemberWeeks } from './memberWeeks';

export async function getMostImproved(
  db: Executor,
  viewer: Viewer,
  groupId: string,
): Promise<MostImproved> {
  const weekStart = getWeekStart(viewer.today);
  const finishedDayCount = countDaysBetween(weekStart, viewer.today);
  const lastDate = addDays(viewer.today, -1);
  const members = await listMemberWeeks(db, { groupId, weekStart, lastDate });
  const viewerWeek = members.find((member) => member.userId === viewer.id);
  if (!viewerWeek) throw createNotFoundError();
  return {
    finishedDayCount,
    rows: rankImprovements(members, finishedDayCount),
    viewer: {
      earlierDayCount: viewerWeek.earlierDayCount,
      baselineSteps: calculateBaseline(viewerWeek),
      averageSteps: calculateWeekAverage(viewerWeek, finishedDayCount),
    },
  };
}
