import { evidenceRoutes } from '@wayfellow/core/contracts/evidence';
import { addDays, DAY_MS, type DayWindow } from '@wayfellow/core/dates';
import { shiftInterval } from '@wayfellow/core/evidence/sample';
import { toDayWindow } from '@wayfellow/core/evidence/submission';
import {
  calculateClockOffsetMs,
  listWalkSubmissions,
  type FinishedWalk,
} from '@wayfellow/core/live/finishedWalk';
import type { WalkMinute } from '@wayfellow/core/live/recording';
import { defineWriteKind } from './writeKind';

export interface SentWalk {
  evidenceIds: string[];
  /** True when steps fell on days that no membership covers, or that have closed. */
  hasUnsentSteps: boolean;
}

/** A phone whose clock runs fast reaches midnight before the server lists the new day. */
function addFollowingDay(days: readonly DayWindow[]): DayWindow[] {
  const today = days.at(-1);
  if (!today) return [];
  return [...days, { date: addDays(today.date, 1), start: today.end, end: today.end + DAY_MS }];
}

function isUnsent({ start, steps }: WalkMinute, days: readonly DayWindow[]): boolean {
  return steps > 0 && !days.some((day) => day.start <= start && start < day.end);
}

export const liveSessionWrites = {
  liveSession: defineWriteKind({
    getPartitionKey: () => 'walks',
    // Day boundaries are fetched at send time: the cached days may not include today.
    async send({ services, api, verdicts }, walk: FinishedWalk): Promise<SentWalk> {
      const syncState = await api.call(evidenceRoutes.listOpenDays, { query: {} });
      const clockOffsetMs = calculateClockOffsetMs(
        walk,
        services.clock.now(),
        Date.parse(syncState.now),
      );
      const days = addFollowingDay([...syncState.closedDays, ...syncState.days].map(toDayWindow));
      const submissions = listWalkSubmissions(walk, days, clockOffsetMs);
      for (const body of submissions) {
        await api.call(evidenceRoutes.submitEvidence, { body });
        // Polls, so that the verdict's subscribers are notified without a socket too.
        void verdicts.waitForVerdict(body.id);
      }
      return {
        evidenceIds: submissions.map(({ id }) => id),
        hasUnsentSteps: walk.minutes.some((minute) =>
          isUnsent(shiftInterval(minute, -clockOffsetMs), days),
        ),
      };
    },
  }),
};
