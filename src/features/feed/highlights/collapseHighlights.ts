import { groupBy } from '@wayfellow/core/collections';
import type { IsoDate } from '@wayfellow/core/dates';
import { toLocalDate } from '@/lib/format';
import type { FeedRow } from '../feedRows';

const MAX_HIGHLIGHTS_PER_DAY = 3;

/** Replaces a day's highlights after the third by their first row, marked with their number. */
export function collapseHighlights(rows: FeedRow[], expandedDates: readonly IsoDate[]): FeedRow[] {
  const highlights = rows.flatMap((row) =>
    row.type === 'message' && row.data.message.highlight ? [row.data.message] : [],
  );
  const collapsedDays = [...groupBy(highlights, ({ createdAt }) => toLocalDate(createdAt))]
    .filter(([date]) => !expandedDates.includes(date))
    .map(([, messages]) => messages.slice(MAX_HIGHLIGHTS_PER_DAY));
  const countById = new Map(
    collapsedDays.flatMap((messages) =>
      messages.map(({ id }, index) => [id, index === 0 ? messages.length : 0]),
    ),
  );

  return rows.flatMap((row) => {
    const collapsedCount = countById.get(row.id);
    if (collapsedCount === undefined || row.type !== 'message') return [row];
    return collapsedCount > 0 ? [{ ...row, data: { ...row.data, collapsedCount } }] : [];
  });
}
