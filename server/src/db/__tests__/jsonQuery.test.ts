import { eq, sql } from 'drizzle-orm';
import { expect } from 'vitest';
import { test } from '../../../../test/support/serverTest';
import { createUser } from '../../../../test/support/testUsers';
import { defineJsonQuery } from '../jsonQuery';
import { users } from '../schema';
import { runTransaction } from '../transaction';

const findUserId = defineJsonQuery('find_user_id', (db, readKey) => {
  const hasName = eq(users.displayName, readKey('name', 'text'));
  return sql`to_json(${db.select({ id: users.id }).from(users).where(hasName).limit(1)})`;
});

test("a key's text is bound, not inlined", async ({ server }) => {
  const user = await createUser(server, "O'Neil $1");

  expect(await findUserId(server.db, { name: "O'Neil $1" })).toBe(user.id);
});

test('PostgreSQL stops planning a query after its first five executions', async ({ server }) => {
  const { rows } = await runTransaction(server.context, {}, async ({ db }) => {
    for (let index = 0; index < 9; index += 1) await findUserId(db, { name: `Walker ${index}` });
    return db.execute(
      "select custom_plans::int from pg_prepared_statements where name = 'find_user_id'",
    );
  });

  expect(rows).toEqual([{ custom_plans: 5 }]);
});
