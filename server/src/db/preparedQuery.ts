import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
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

/**
 * Selects the rows of `table` from the placeholder `rows`, a JSON array. An insert from it can be
 * prepared for any number of rows. An omitted key is null, not the column's default.
 */
export function selectJsonRows(table: PgTable): SQL {
  const columns = Object.entries(getTableColumns(table)).map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`select * from json_to_recordset(${sql.placeholder('rows')}) as rows (${sql.join(columns, sql`, `)})`;
}

/** The subquery hides the array's length, for which PostgreSQL would plan every execution again. */
export function isInArrayPlaceholder(column: PgColumn, name: string): SQL {
  const arrayType = sql.raw(`${column.getSQLType()}[]`);
  return sql`${column} = any((select ${sql.placeholder(name)}::${arrayType})::${arrayType})`;
}
