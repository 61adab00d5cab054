interface Batcher<Item> {
  add(item: Item): void;
  /** Resolves when every added item has been processed. */
  flush(): Promise<void>;
}

/** Processes one batch at a time, in order. Items added meanwhile form the next batch. */
export function createBatcher<Item>(
  processBatch: (items: Item[]) => Promise<unknown>,
  handleError: (error: unknown) => void,
): Batcher<Item> {
  const pendingItems: Item[] = [];
  let latestBatch: Promise<unknown> = Promise.resolve();

  return {
    add(item) {
      pendingItems.push(item);
      if (pendingItems.length > 1) return;
      latestBatch = latestBatch.then(() => processBatch(pendingItems.splice(0))).catch(handleError);
    },
    async flush() {
      await latestBatch;
    },
  };
}
