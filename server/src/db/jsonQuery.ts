import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { Executor } from './connection';
import { definePreparedQuery } from './preparedQuery';

/**
 * Selects `fields` as one JSON object, the form in which a batched query returns each key's value.
 * Drizzle maps nothing inside it, so pass a timestamp through `formatInstant`.
 */
export function selectObject<Fields extends Record<string, SQLWrapper>>(
  fields: Fields,
): SQL<SelectResultFields<Fields>> {
  const columns = Object.entries(fields).map(
    ([name, value]) => sql`${value} as ${sql.identifier(name)}`,
  );
  return sql`(select row_to_json(fields) from (select ${sql.join(columns, sql`, `)}) as fields)`;
}

/** Aggregates `element` over the query's rows into a JSON array. */
export function aggregateArray<Element>(
  element: SQL<Element>,
  order: SQLWrapper[],
): SQL<Element[]> {
  return sql`coalesce(json_agg(${element} order by ${sql.join(order, sql`, `)}), '[]')`;
}

/** The SQL expression for one field of a query's key. */
export type KeyReader<Key> = (
  name: keyof Key & string,
  type: 'text' | 'uuid' | 'date' | 'timestamptz' | 'int',
) => SQL;

/**
 * A prepared statement that returns one JSON value. A module's `select…` function gives such a value
 * as a subquery, so that a larger read can combine several in one statement.
 */
export function defineJsonQuery<Key extends object, Value>(
  name: string,
  selectValue: (db: Executor, readKey: KeyReader<Key>) => SQL<Value>,
): (db: Executor, key: Key) => Promise<Value> {
  // PostgreSQL keeps one plan only if values do not change its estimates. So the subquery hides
  // the key from the planner, and constants such as a limit are inlined.
  const readKey: KeyReader<Key> = (field, type) =>
    sql`(select ${sql.placeholder(field)}::${sql.raw(type)})`;
  const getQuery = definePreparedQuery((db) =>
    db
      .select({ value: sql<Value>`${selectValue(db, readKey).inlineParams()}` })
      .from(sql`(select) as single_row`)
      .prepare(name),
  );
  return async (db, key) => {
    const [row] = await getQuery(db).execute(key as Record<string, unknown>);
    return row?.value as Value;
  };
}
