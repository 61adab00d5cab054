/**
 * Iterates over a long result with one page in memory, and holds no connection between pages.
 * `readPage` returns the rows that follow `lastRow` in a total order.
 */
export async function* readInPages<Row>(
  readPage: (lastRow: Row | undefined) => PromiseLike<Row[]>,
): AsyncGenerator<Row> {
  let rows = await readPage(undefined);
  while (rows.length > 0) {
    yield* rows;
    rows = await readPage(rows.at(-1));
  }
}
