import { addDays, getWeekStart, listDates } from '@wayfellow/core/dates';
import type { Interval } from '@wayfellow/core/evidence/sample';
import type { Server } from '@wayfellow/server/app';
import { createCalendar, getDayWindow, getMemberDate } from '@wayfellow/server/lib/memberCalendar';
import type { MovableClock } from '../server/movableClock';
import {
  createDemoContext,
  DemoRequestError,
  type DemoContext,
  type DemoEvent,
  type DemoTimeline,
} from './demoContext';
import { listFeedEvents } from './feedEvents';
import { listGoalEvents } from './goalEvents';
import { listGroupEvents } from './groupEvents';
import { createTrailEvent, listCheerEvents } from './motivationEvents';
import { listProfilePhotoEvents } from './profilePhotos';
import { createFinaleEvent, listSeasonEvents } from './seasonEvents';
import { listWalkEvents } from './walkEvents';

const HISTORY_WEEK_COUNT = 6;
// Cheers wait until they are dismissed, so only recent days get any.
const CHEER_DAY_COUNT = 2;

/** A timeline that starts six full weeks before the week of `now`, and its first instant. */
export function createTimeline(now: number, timeZone: string): DemoTimeline & { start: number } {
  const calendar = createCalendar(timeZone);
  const firstDate = addDays(getWeekStart(getMemberDate(calendar, now)), -7 * HISTORY_WEEK_COUNT);
  return { firstDate, timeZone, start: getDayWindow(calendar, firstDate).start };
}

function listEvents(demo: DemoContext, { start, end }: Interval): DemoEvent[] {
  const dates = listDates(demo.getDate(start), demo.getDate(end));
  return [
    ...listGroupEvents(demo),
    ...listProfilePhotoEvents(demo),
    ...listGoalEvents(demo),
    ...listSeasonEvents(demo),
    createFinaleEvent(demo, end),
    createTrailEvent(demo),
    ...dates.flatMap((date) => listWalkEvents(demo, date, end)),
    ...dates.flatMap((date) => listFeedEvents(demo, date)),
    ...dates.slice(-CHEER_DAY_COUNT).flatMap((date) => listCheerEvents(demo, date)),
  ]
    .filter(({ instant }) => instant > start && instant <= end)
    .sort((first, second) => first.instant - second.instant);
}

/**
 * Plays what the demo people do during `interval`, moving `clock` forward to each event. Returns
 * the rejected requests, which are expected once a demo member or group has been removed by hand.
 */
export async function topUpDemo(
  server: Server & { clock: MovableClock },
  timeline: DemoTimeline,
  interval: Interval,
): Promise<string[]> {
  const rejections: string[] = [];
  for (const event of listEvents(createDemoContext(server, timeline), interval)) {
    server.clock.setTime(Math.max(event.instant, server.clock.now()));
    try {
      await event.run();
    } catch (error) {
      if (!(error instanceof DemoRequestError)) throw error;
      rejections.push(error.message);
    }
  }
  return rejections;
}
