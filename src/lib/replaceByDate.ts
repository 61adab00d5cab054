import type { IsoDate } from '@wayfellow/core/dates';

/** Sets the item for `date`, or removes it without a `replacement`. Returns them oldest first. */
export function replaceByDate<Item extends { date: IsoDate }>(
  items: readonly Item[],
  date: IsoDate,
  replacement: Item | undefined,
): Item[] {
  const otherItems = items.filter((item) => item.date !== date);
  if (!replacement) return otherItems;
  return [...otherItems, replacement].sort((first, second) =>
    first.date.localeCompare(second.date),
  );
}
