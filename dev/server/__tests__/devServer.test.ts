import { DAY_MS, HOUR_MS } from '@wayfellow/core/dates';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { sendRequest } from '../../../test/support/testUsers';
import { DEMO_GROUP_ID } from '../../demo/demoContext';
import { FIXED_SESSION, NEW_OWNER, WALKERS } from '../../demo/people';
import { createTemporaryDatabase, type TemporaryDatabase } from '../postgresAdmin';
import { startDevServer } from '../startDevServer';

const APP_ORIGIN = 'http://localhost:8081';
const GROUP_PATH = `/groups/${DEMO_GROUP_ID}`;

// Building the demo data is slow, so the tests share one server. Those that change it come last.
const printedLines: string[] = [];
let systemTime = Date.parse('2026-04-01T13:00:00Z');
let database: TemporaryDatabase;
let server: Awaited<ReturnType<typeof startDevServer>>;

async function startServer() {
  server = await startDevServer({
    databaseUrl: database.url,
    port: 0,
    appOrigins: [APP_ORIGIN],
    baseClock: { now: () => systemTime },
    timeZone: 'Europe/Berlin',
    printLine: (line) => printedLines.push(line),
  });
}

function postDevRoute(path: string, body: object, headers: object = { origin: APP_ORIGIN }) {
  return fetch(server.url + path, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
}

async function getAs(email: string, path: string) {
  const { token } = await (await postDevRoute('/dev/sessions', { email })).json();
  return (await sendRequest(server, 'GET', path, { token })).body;
}

function listRejectionLines() {
  return printedLines.filter((line) => line.startsWith('Skipped'));
}

async function getAnaHistory() {
  const { today, days } = await getAs(WALKERS.ana.email, `${GROUP_PATH}/progress`);
  const emptyDays = days.filter((day) => day.verifiedValue === 0);
  return { today, dayCount: days.length, emptyDays };
}

beforeAll(async () => {
  database = await createTemporaryDatabase();
  await startServer();
}, 240_000);

afterAll(async () => {
  await server.stop();
  await database.drop();
});

test('the server accepts every request that builds the demo data', () => {
  expect(listRejectionLines()).toEqual([]);
});

test('the demo group has verified steps for every day of six weeks, up to today', async () => {
  expect(await getAnaHistory()).toEqual({ today: '2026-04-01', dayCount: 45, emptyDays: [] });
});

test('the demo group has members with a goal, and one who is away', async () => {
  const { rows } = await getAs(WALKERS.ana.email, `${GROUP_PATH}/leaderboard`);

  expect(rows.filter((row) => row.goalPercent !== null)).toHaveLength(3);
  expect(rows.filter((row) => row.isAway)).toMatchObject([{ displayName: 'Devi Demo' }]);
});

test('the demo group has a final and an active season of each type', async () => {
  const { seasons } = await getAs(WALKERS.ana.email, `${GROUP_PATH}/seasons`);

  expect(seasons.map(({ type, status, isFinal }) => [type, status, isFinal]).sort()).toEqual([
    ['championship', 'active', false],
    ['championship', 'ended', true],
    ['weight_journey', 'active', false],
    ['weight_journey', 'ended', true],
  ]);
});

test("Ana's Home has a finale and four profile photos", async () => {
  const { overview, photos } = await getAs(WALKERS.ana.email, '/home');

  expect(overview.groups.map(({ recentResult }) => recentResult?.name)).toContain('Ridge Cup');
  expect(photos).toHaveLength(4);
});

test('the demo feed has a reply, a mention and a photo without text', async () => {
  const { messages } = await getAs(WALKERS.ana.email, `${GROUP_PATH}/messages`);

  expect(messages).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ replyTo: expect.objectContaining({ authorName: 'Elif Demo' }) }),
      expect.objectContaining({ body: expect.stringContaining('@Ana Demo') }),
      expect.objectContaining({ body: '', imageUrl: expect.any(String) }),
    ]),
  );
});

test('the demo feed has a pinned link', async () => {
  const { message } = await getAs(WALKERS.ben.email, `${GROUP_PATH}/pin`);

  expect(message.body).toContain('https://example.com/');
});

test('the demo feed has each recap highlight on its Monday', async () => {
  const { messages } = await getAs(WALKERS.ana.email, `${GROUP_PATH}/messages?limit=200`);

  const recaps = messages.filter(({ highlight }) => highlight?.type === 'recap');
  expect(recaps.slice(0, 2).map(({ createdAt }) => createdAt.slice(0, 10))).toEqual([
    '2026-03-30',
    '2026-03-23',
  ]);
});

test("the new owner's group is three days old and has one member", async () => {
  const { groups } = await getAs(NEW_OWNER.email, '/groups');

  expect(groups).toMatchObject([
    { role: 'owner', memberCount: 1, createdAt: expect.stringContaining('2026-03-29') },
  ]);
});

test("the demo group's invite is still valid", async () => {
  const { groups } = await getAs(WALKERS.ana.email, '/groups');

  const { inviteExpiresAt } = groups.find(({ id }) => id === DEMO_GROUP_ID);
  expect(Date.parse(inviteExpiresAt)).toBeGreaterThan(systemTime);
});

test('the fixed token belongs to an adult with no groups', async () => {
  const response = await sendRequest(server, 'GET', '/groups', { token: FIXED_SESSION.token });

  expect(response.body).toEqual({ groups: [] });
});

test.each([{}, { origin: 'http://localhost:9999' }])(
  'dev routes reject a request with headers %o',
  async (headers) => {
    const response = await postDevRoute('/dev/sessions', { email: WALKERS.ana.email }, headers);

    expect(response.status).toBe(403);
  },
);

test('the clock does not move backwards', async () => {
  expect((await postDevRoute('/dev/clock', { durationMs: -HOUR_MS })).status).toBe(422);
});

test('a restart keeps the clock offset and tops the demo data up to the new date', async () => {
  await postDevRoute('/dev/clock', { durationMs: DAY_MS });
  await server.stop();
  systemTime += 3 * DAY_MS;

  await startServer();

  expect(await getAnaHistory()).toEqual({ today: '2026-04-05', dayCount: 49, emptyDays: [] });
  expect(listRejectionLines()).toEqual([]);
});
