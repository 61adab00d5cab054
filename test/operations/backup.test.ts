import { execFileSync } from 'node:child_process';
import { expect, onTestFinished } from 'vitest';
import { createTemporaryDatabase } from '../../dev/server/postgresAdmin';
import { test } from '../support/serverTest';
import { createJourney, createSeason, saveWeighIn } from '../support/testSeasons';
import { startTestServer, type TestServer } from '../support/testServer';
import { sendRequest } from '../support/testUsers';
import { submitWalk } from '../support/testWalks';

async function restoreBackup(server: TestServer) {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  const dump = execFileSync('pg_dump', ['--format=custom', server.databaseUrl]);
  execFileSync('pg_restore', ['--no-owner', '--dbname', database.url], { input: dump });
  const restoredServer = await startTestServer({ databaseUrl: database.url });
  onTestFinished(restoredServer.stop);
  return restoredServer;
}

test('a dump restored into a new database gives the same leaderboards', async ({ server }) => {
  const { ana, ben, groupId, seasonId } = await createJourney(server);
  await createSeason(ben, groupId, { type: 'championship' });
  await submitWalk(ana, { steps: 6200 });
  await submitWalk(ben, { steps: 3000 });
  await saveWeighIn(ana, seasonId, 81);
  const { token } = await ben.getTokens();
  const leaderboardPaths = [
    ...['today', 'week', 'season'].map(
      (period) => `/groups/${groupId}/leaderboard?period=${period}`,
    ),
    `/seasons/${seasonId}/standings`,
  ];
  function readLeaderboards(source: TestServer) {
    return Promise.all(
      leaderboardPaths.map(
        async (path) => (await sendRequest(source, 'GET', path, { token })).body.rows,
      ),
    );
  }

  const restoredLeaderboards = await readLeaderboards(await restoreBackup(server));

  expect(restoredLeaderboards).toEqual(await readLeaderboards(server));
  expect(restoredLeaderboards.map(([leader]) => leader.points)).toEqual([16, 16, 16, 5]);
});
