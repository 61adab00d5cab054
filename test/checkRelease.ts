// Starts a built server and runs the main job against it. Usage: tsx test/checkRelease.ts MAIN_JS
import assert from 'node:assert/strict';
import { scoreRoutes } from '@wayfellow/core/contracts/scores';
import { createTemporaryDatabase } from '../dev/server/postgresAdmin';
import { getMiddayTimeZone, startServerProcess, type ServerProcess } from './support/serverProcess';
import { startSmtpInbox } from './support/smtpInbox';
import { createGroup } from './support/testGroups';
import { createUser, sendRequest } from './support/testUsers';
import { submitWalk } from './support/testWalks';

async function checkMainJob(server: ServerProcess) {
  const timeZone = getMiddayTimeZone();
  const ana = await createUser(server, 'Ana', { timeZone });
  const ben = await createUser(server, 'Ben', { timeZone });
  const group = await createGroup(ana, [ben]);
  await submitWalk(ana, {
    steps: 6200,
    date: new Date().toLocaleDateString('en-CA', { timeZone }),
  });

  const { rows } = await ben.call(scoreRoutes.getLeaderboard, {
    params: group,
    query: { period: 'today' },
  });
  assert.deepEqual(rows[0], {
    rank: 1,
    userId: ana.id,
    displayName: 'Ana',
    points: 16,
    streak: 1,
    steps: 6200,
    distanceM: 4650,
    hasWeeklyPoints: false,
    previousRank: null,
  });
  assert.equal((await sendRequest(server, 'GET', '/privacy')).status, 200);
}

const database = await createTemporaryDatabase();
const smtp = await startSmtpInbox();
let server: ServerProcess | undefined;
try {
  server = await startServerProcess({
    databaseUrl: database.url,
    smtp,
    nodeArguments: [process.argv[2]],
  });
  await checkMainJob(server);
  assert.equal(await server.stop(), 0);
  console.log('The built server migrates, signs in, verifies a walk and shuts down cleanly.');
} finally {
  await server?.stop('SIGKILL');
  await smtp.stop();
  await database.drop();
}
