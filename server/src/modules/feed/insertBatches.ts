import type { ServerContext } from '../../context';
import { insertMessages, type CreationTimes, type MessageFields } from './insertMessages';

interface Batch {
  rows: MessageFields[];
  hasStarted: boolean;
  result: Promise<CreationTimes>;
}

type InsertContext = Pick<ServerContext, 'db' | 'clock'>;

const latestBatchByGroupId = new Map<string, Batch>();

function scheduleBatch({ db, clock }: InsertContext, groupId: string): Batch {
  async function runBatch(): Promise<CreationTimes> {
    batch.hasStarted = true;
    try {
      return await insertMessages(db, { groupId, rows: batch.rows, now: clock.now() });
    } finally {
      if (latestBatchByGroupId.get(groupId) === batch) latestBatchByGroupId.delete(groupId);
    }
  }

  const previousResult = latestBatchByGroupId.get(groupId)?.result ?? Promise.resolve();
  const batch: Batch = {
    rows: [],
    hasStarted: false,
    result: previousResult.then(runBatch, runBatch),
  };
  latestBatchByGroupId.set(groupId, batch);
  return batch;
}

/**
 * A group's inserts commit one at a time, so the messages that arrive during one share the next
 * statement, and a busy group holds one connection. Resolves with `createdAt` if `row` was stored.
 */
export async function insertInBatch(
  context: InsertContext,
  groupId: string,
  row: MessageFields,
): Promise<string | undefined> {
  let batch = latestBatchByGroupId.get(groupId);
  if (!batch || batch.hasStarted || batch.rows.some(({ id }) => id === row.id)) {
    batch = scheduleBatch(context, groupId);
  }
  batch.rows.push(row);
  return (await batch.result).get(row.id);
}
