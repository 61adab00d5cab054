import { dataRightsRoutes } from '@wayfellow/core/contracts/dataRights';
import { groupRoutes } from '@wayfellow/core/contracts/groups';
import { expect } from 'vitest';
import { test } from '../../../../test/support/serverTest';
import { createExport } from '../../../../test/support/testExports';
import { createGroup } from '../../../../test/support/testGroups';
import { listMessages, sendChat } from '../../../../test/support/testMessages';
import { signInModerator } from '../../../../test/support/testModerator';
import type { TestServer } from '../../../../test/support/testServer';
import { createUser, sendRequest, signIn } from '../../../../test/support/testUsers';
import { buildWalk } from '../../../../test/support/testWalks';
import { signInCodes } from '../../db/schema';
import { ANA, BEN, createFactsPattern, createFullHistory } from './fullHistory';

async function queryValues(server: TestServer, text: string) {
  const { rows } = await server.db.$client.query<[string]>({ text, rowMode: 'array' });
  return rows.flat().toSorted();
}

/** Searches every row of every table, the job queue's included. */
async function findTablesMatching(server: TestServer, pattern: RegExp | string) {
  const tableNames = await queryValues(
    server,
    `select format('%I.%I', schemaname, tablename)::regclass::text from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const matchingNames = [];
  for (const tableName of tableNames) {
    const rows = await queryValues(server, `select to_json(entry)::text from ${tableName} entry`);
    if (rows.some((row) => row.match(pattern))) matchingNames.push(tableName);
  }
  return matchingNames;
}

test('after deletion no table holds anything of the member', async ({ server }) => {
  const { ana } = await createFullHistory(server);
  await createExport(ana);
  const userTables = await queryValues(
    server,
    "select distinct conrelid::regclass::text from pg_constraint where confrelid = 'users'::regclass",
  );
  // A new table with a user column fails here until createFullHistory fills it.
  expect(await findTablesMatching(server, ana.id)).toEqual(expect.arrayContaining(userTables));
  expect(await findTablesMatching(server, createFactsPattern(ANA))).toEqual(
    expect.arrayContaining([
      'activity_evidence',
      'data_export_chunks',
      'reports',
      'users',
      'weigh_ins',
    ]),
  );

  await ana.call(dataRightsRoutes.deleteMe, { query: {} });

  const { note: openReportNote, ...personalFacts } = ANA;
  expect(await findTablesMatching(server, createFactsPattern(personalFacts))).toEqual([]);
  expect(await findTablesMatching(server, openReportNote)).toEqual(['reports']);
  expect(await findTablesMatching(server, ana.id)).toEqual(['users']);
});

test("the group and the other members' data carry on under a new owner", async ({ server }) => {
  const { ana, ben, groupId } = await createFullHistory(server);
  const tablesBefore = await findTablesMatching(server, createFactsPattern(BEN));

  await ana.call(dataRightsRoutes.deleteMe, { query: {} });

  expect((await ben.call(groupRoutes.listGroups)).groups).toMatchObject([
    { id: groupId, ownerId: ben.id, memberCount: 1 },
  ]);
  expect(await findTablesMatching(server, createFactsPattern(BEN))).toEqual(tablesBefore);
});

test('writes that race with the deletion neither fail it nor outlive it', async ({ server }) => {
  const { ana, ben, groupId } = await createFullHistory(server);

  const responses = await Promise.all([
    ana.request('POST', '/me/export'),
    ana.request('POST', '/evidence', buildWalk(server.clock.now(), { steps: ANA.steps })),
    ana.request('POST', `/groups/${groupId}/messages`, {
      id: crypto.randomUUID(),
      kind: 'chat',
      body: 'Bye',
    }),
    ana.request('DELETE', '/me'),
    ana.request('PATCH', `/groups/${groupId}/feed`, { muted: false }),
    ana.request('POST', '/me/consent', { accepted: true }),
    ben.request('POST', '/reports', { groupId, targetUserId: ana.id, reason: 'spam' }),
    ben.request('PUT', `/blocks/${ana.id}`),
  ]);

  expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
  // The verification job's row holds the id until that job has run.
  await expect
    .poll(() => findTablesMatching(server, ana.id), { timeout: 10_000 })
    .toEqual(['users']);
});

test('erased messages survive only under an open report', async ({ server }) => {
  const { ana } = await createFullHistory(server);

  await ana.call(dataRightsRoutes.deleteMe, { query: { eraseMessages: 'true' } });

  expect(await findTablesMatching(server, ANA.body)).toEqual(['report_cases']);
});

test('by default messages stay without their author', async ({ server }) => {
  const [ana, ben] = [await createUser(server, 'Ana'), await createUser(server, 'Ben')];
  const group = await createGroup(ben, [ana]);
  await sendChat(ana, group.id, 'See you at noon');

  expect((await ana.request('DELETE', '/me')).status).toBe(204);

  expect((await listMessages(ben, group.id)).messages).toMatchObject([
    { authorId: null, body: 'See you at noon' },
  ]);
});

test('deletion ends every token and pending code', async ({ server }) => {
  const ana = await createUser(server, 'Ana');
  await sendRequest(server, 'POST', '/auth/code', { body: { email: ana.email } });

  await ana.request('DELETE', '/me');

  expect((await ana.request('GET', '/me')).status).toBe(401);
  expect(
    (await sendRequest(server, 'POST', '/auth/refresh', { body: await ana.getTokens() })).status,
  ).toBe(401);
  expect(await server.db.$count(signInCodes)).toBe(0);
});

test('the same address signs up afresh', async ({ server }) => {
  const ana = await createUser(server, 'Ana');
  await ana.request('DELETE', '/me');

  const newAccount = await signIn(server, ana.email);

  expect(newAccount.id).not.toBe(ana.id);
  expect((await newAccount.request('GET', '/me')).body).toMatchObject({
    status: 'active',
    birthDate: null,
  });
});

test("a suspended member's deletion keeps neither the address nor the reason", async ({
  server,
}) => {
  const ana = await createUser(server, 'Ana');
  await (await signInModerator(server)).suspendUser(ana.id, 'Advertising');

  await ana.request('DELETE', '/me');

  expect(await findTablesMatching(server, `${ana.email}|Advertising`)).toEqual([]);
});

test("one module's failure rolls back the whole deletion", async ({ server }) => {
  const ana = await createUser(server, 'Ana');
  await createGroup(ana);
  // The user's row is anonymised after every other module's erasure.
  await server.db.$client.query("alter table users add check (status <> 'deleted')");

  expect((await ana.request('DELETE', '/me')).status).toBe(500);

  expect((await ana.call(groupRoutes.listGroups)).groups).toHaveLength(1);
});
