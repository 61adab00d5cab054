import { groupBy } from '@wayfellow/core/collections';
import type { Message } from '@wayfellow/core/contracts/feed';
import type { IsoDate } from '@wayfellow/core/dates';
import { toLocalDate } from '@/lib/format';
import type { FeedRow } from '../feedRows';

const MAX_HIGHLIGHTS_PER_DAY = 3;

function isGroupNews({ highlight }: Message): boolean {
  const type = highlight?.type;
  return type !== 'joined' && type !== 'streak' && type !== 'best_day';
}

/** A large group has three members' highlights on most days, which must not hide a recap or a result. */
function listExcessHighlights(messages: Message[]): Message[] {
  const byPriority = [
    ...messages.filter(isGroupNews),
    ...messages.filter((message) => !isGroupNews(message)),
  ];
  const visibleMessages = byPriority.slice(0, MAX_HIGHLIGHTS_PER_DAY);
  return messages.filter((message) => !visibleMessages.includes(message));
}

/** Replaces all but three of a day's highlights by their first row, marked with their number. */
export function collapseHighlights(rows: FeedRow[], expandedDates: readonly IsoDate[]): FeedRow[] {
  const highlights = rows.flatMap((row) =>
    row.type === 'message' && row.data.message.highlight ? [row.data.message] : [],
  );
  const collapsedDays = [...groupBy(highlights, ({ createdAt }) => toLocalDate(createdAt))]
    .filter(([date]) => !expandedDates.includes(date))
    .map(([, messages]) => listExcessHighlights(messages));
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
