import { groupBy } from '@wayfellow/core/collections';
import type { RejectReason } from '@wayfellow/core/contracts/evidence';
import { getWeekEnd, listDates, type IsoDate } from '@wayfellow/core/dates';
import {
  calculateVerifiedTotals,
  type VerifiedRecord,
} from '@wayfellow/core/evidence/currentSamples';
import type { DayTotals } from '@wayfellow/core/evidence/dayTotals';
import { prepareDay } from '@wayfellow/core/evidence/prepareDay';
import { getSpan, type HealthRecord } from '@wayfellow/core/evidence/sample';
import { findRejectReason } from '@wayfellow/core/evidence/verification';
import {
  createCalendar,
  getDayEnd,
  getDayWindow,
  getMemberDate,
  type MemberCalendar,
} from '@wayfellow/server/lib/memberCalendar';

interface ReplayedDay extends DayTotals {
  date: IsoDate;
  rejected: RejectReason[];
}

function replayDay(
  calendar: MemberCalendar,
  date: IsoDate,
  records: readonly HealthRecord[],
): ReplayedDay {
  const day = getDayWindow(calendar, date);
  const weekEnd = getDayEnd(calendar, getWeekEnd(date));
  // A record that crosses midnight is only written once it has ended.
  const preparedAt = records.reduce((latest, record) => Math.max(latest, record.end), day.end);
  const verifiedRecords: VerifiedRecord[] = [];
  const rejected: RejectReason[] = [];

  for (const draft of prepareDay(records, day, preparedAt).drafts) {
    const rejectReason = findRejectReason(
      { ...draft, submittedAt: day.end },
      { day, weekEnd, isCoveredByChallenge: true, verifiedRecords },
    );
    if (rejectReason) rejected.push(rejectReason);
    else verifiedRecords.push({ ...draft, span: getSpan(draft.samples) });
  }
  return { date, ...calculateVerifiedTotals(verifiedRecords), rejected };
}

/** Runs each day that has records through the product's preparation, checks and merging. */
export function replayRecords(timeZone: string, records: readonly HealthRecord[]): ReplayedDay[] {
  const calendar = createCalendar(timeZone);
  const datedRecords = records.flatMap((record) => {
    const lastInstant = Math.max(record.start, record.end - 1);
    const dates = listDates(
      getMemberDate(calendar, record.start),
      getMemberDate(calendar, lastInstant),
    );
    return dates.map((date) => ({ date, record }));
  });
  return [...groupBy(datedRecords, ({ date }) => date)]
    .map(([date, entries]) =>
      replayDay(
        calendar,
        date,
        entries.map(({ record }) => record),
      ),
    )
    .sort((first, second) => first.date.localeCompare(second.date));
}
