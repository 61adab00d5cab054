import type { Executor } from './connection';

/** Builds a prepared query once per executor instead of once per request. */
export function definePreparedQuery<Query>(
  prepareQuery: (db: Executor) => Query,
): (db: Executor) => Query {
  const queryByExecutor = new WeakMap<Executor, Query>();
  return (db) => {
    const query = queryByExecutor.get(db) ?? prepareQuery(db);
    queryByExecutor.set(db, query);
    return query;
  };
}
