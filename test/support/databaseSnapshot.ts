import type { Pool } from 'pg';

export async function listTableNames(pool: Pool): Promise<string[]> {
  const { rows } = await pool.query("select tablename from pg_tables where schemaname = 'public'");
  return rows.map((row) => row.tablename);
}

/** Copies every table, and resolves with a function that puts the copied rows back. */
export async function createSnapshot(pool: Pool) {
  const tableNames = await listTableNames(pool);
  const copies = tableNames.map((name) => `create table snapshot.${name} as table public.${name}`);
  await pool.query(['create schema snapshot', ...copies].join(';'));

  // Foreign keys are checked at the end of a statement, so one statement needs no table order.
  function buildStatement(buildStep: (tableName: string) => string) {
    return `with ${tableNames.map((name) => `${name}_step as (${buildStep(name)})`)} select`;
  }

  const deletion = buildStatement((name) => `delete from public.${name}`);
  const insertion = buildStatement(
    (name) => `insert into public.${name} overriding system value table snapshot.${name}`,
  );
  return () => pool.query(`${deletion}; ${insertion}`);
}
