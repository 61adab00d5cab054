import DataLoader from 'dataloader';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Executor } from './connection';
import type { KeyReader } from './jsonQuery';
import { definePreparedQuery } from './preparedQuery';

interface ValueQuery<Value> extends SQLWrapper, PromiseLike<{ value: Value }[]> {}

const MAX_BATCH_SIZE = 32;

/**
 * A cheap lookup whose concurrent calls share one round trip. `buildQuery` gives a JSON value, or at
 * most one row with a JSON `value`. Each call is answered by a statement that starts after it.
 *
 * Use it only on a hot route. With the caller's lookup, it makes groups and challenges 1.1× to 1.7×
 * as fast as two prepared queries do, depending on the machine.
 */
export function defineBatchedQuery<Key extends object, Value>(
  name: string,
  buildQuery: (db: Executor, readKey: KeyReader<Key>) => SQL<Value> | ValueQuery<Value>,
): (db: Executor, key: Key) => Promise<Value | null> {
  const readKey: KeyReader<Key> = (field, type) => sql.raw(`(batch.key->>'${field}')::${type}`);
  const getLoader = definePreparedQuery((db) => {
    // With a constant such as a limit bound as a parameter, PostgreSQL plans every execution again.
    const value = sql`${buildQuery(db, readKey)}`.inlineParams();
    const query = db
      .select({ value: sql<Value | null>`${value}` })
      .from(
        sql`jsonb_array_elements(${sql.placeholder('keys')}) with ordinality as batch (key, index)`,
      )
      .orderBy(sql`batch.index`)
      .prepare(name);
    return new DataLoader<Key, Value | null>(
      async (keys) => (await query.execute({ keys: JSON.stringify(keys) })).map((row) => row.value),
      { cache: false, maxBatchSize: MAX_BATCH_SIZE, batchScheduleFn: setImmediate },
    );
  });
  return (db, key) => getLoader(db).load(key);
}
