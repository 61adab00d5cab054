import { expect } from '@playwright/test';
import { scoreRoutes } from '@wayfellow/core/contracts/scores';
import { systemClock } from '@wayfellow/server/systemClock';
import {
  ANA_EMAIL,
  GROUP_ID,
  JOURNEY_ID,
  readFixture,
  startServerOnVersion1,
} from '../formats/restoreVersion1';
import { test as browserTest } from '../support/browserTest';
import { getComposer } from '../support/feedPage';
import { listBodies } from '../support/testMessages';
import { getJourney } from '../support/testSeasons';
import { signIn } from '../support/testUsers';

const phoneStore = JSON.parse(readFixture('phoneStore.json'));

const test = browserTest.extend({
  server: async ({}, provide) => {
    const server = await startServerOnVersion1({
      baseClock: systemClock,
      settings: { CORS_ORIGINS: process.env.APP_URL! },
    });
    await provide(server);
    await server.stop();
  },
});

test('a version 1 phone store opens offline with its feed, unsent message and draft', async ({
  openApp,
}) => {
  const page = await openApp({
    phoneStore,
    path: `/group/${GROUP_ID}`,
    deviceState: { airplaneMode: true },
  });

  await expect(page.getByRole('log')).toContainText('Down by the canal');
  await expect(page.getByRole('log')).toContainText('Written without signal');
  await expect(getComposer(page)).toHaveValue('Half a thought');
});

test('a version 1 phone store keeps its paused live session', async ({ openApp }) => {
  const page = await openApp({ phoneStore, path: '/live-session' });

  await expect(page.getByText('216', { exact: true })).toBeVisible();
});

test("a version 1 phone store's queued message, weigh-in and walk are delivered", async ({
  server,
  openApp,
}) => {
  const ana = await signIn(server, ANA_EMAIL);

  await openApp({ phoneStore });

  await expect
    .poll(() => ana.call(scoreRoutes.getChallenges, { params: { id: GROUP_ID } }))
    .toMatchObject({ steps: 6200 + 324 });
  expect(await listBodies(ana, GROUP_ID)).toContain('Written without signal');
  expect((await getJourney(ana, JOURNEY_ID)).weighIns).toMatchObject([{ kg: 81.4 }]);
});
