import { DAY_MS, MINUTE_MS } from '@wayfellow/core/dates';
import { expect, vi } from 'vitest';
import { test } from '../../../../test/support/serverTest';
import { dropResponse } from '../../../../test/support/testPhone';
import { launchApp, setUpPhone } from './testController';

test('a three-hour walk keeps memory and writes per minute flat', async ({ server }) => {
  const phone = await setUpPhone(server);
  const app = await launchApp(server, phone);
  await app.start();
  await app.simulateWalk(1);
  const setItem = vi.spyOn(phone.services.storage, 'setItem');

  async function measureHour() {
    setItem.mockClear();
    let peakStateBytes = 0;
    for (let minute = 0; minute < 60; minute += 1) {
      await app.simulateWalk(60);
      peakStateBytes = Math.max(peakStateBytes, JSON.stringify(app.store.getState()).length);
    }
    const values = setItem.mock.calls.map(([, value]) => value);
    return { peakStateBytes, writeCount: values.length, writtenBytes: values.join('').length };
  }
  const firstHour = await measureHour();
  await measureHour();
  const thirdHour = await measureHour();
  await app.finish();

  expect(thirdHour.writeCount).toBe(firstHour.writeCount);
  expect(thirdHour.writeCount / 60).toBeLessThan(5);
  expect(thirdHour.writtenBytes / firstHour.writtenBytes).toBeLessThan(1.02);
  expect(thirdHour.peakStateBytes / firstHour.peakStateBytes).toBeLessThan(1.05);
  expect((await app.waitForVerdicts()).records).toMatchObject([
    { verdict: 'verified', steps: 19_441 },
  ]);
});

test('a killed app loses under a minute', async ({ server }) => {
  const phone = await setUpPhone(server);
  const killedApp = await launchApp(server, phone);
  await killedApp.start();
  await killedApp.simulateWalk(25 * 60 + 14);

  const app = await launchApp(server, phone);
  expect(app.store.getState().session?.status).toBe('interrupted');
  await app.finish();

  expect((await app.waitForVerdicts()).records).toMatchObject([
    { verdict: 'verified', steps: 2700 },
  ]);
});

test('a kill just after the walk is queued counts it once', async ({ server }) => {
  const phone = await setUpPhone(server);
  const killedApp = await launchApp(server, phone);
  await killedApp.start();
  await killedApp.simulateWalk(120);
  vi.spyOn(phone.services.storage, 'removeItem').mockRejectedValueOnce(new Error('Killed'));
  await expect(killedApp.finish()).rejects.toThrow('Killed');
  const firstVerdicts = await killedApp.waitForVerdicts();

  const app = await launchApp(server, phone);

  expect(await app.waitForVerdicts()).toEqual(firstVerdicts);
  expect(app.store.getState().session).toBeNull();
});

test('a walk loses nothing while storage is temporarily full', async ({ server }) => {
  const phone = await setUpPhone(server);
  const app = await launchApp(server, phone);
  await app.start();
  const setItem = vi.spyOn(phone.services.storage, 'setItem').mockRejectedValue(new Error('Full'));
  await app.simulateWalk(25 * 60);
  expect(app.store.getState().hasSaveFailed).toBe(true);

  setItem.mockRestore();
  await app.finish();

  expect((await app.waitForVerdicts()).records).toMatchObject([{ steps: 2700 }]);
});

test('finishing first collects the steps that the system still holds', async ({ server }) => {
  const app = await launchApp(server, await setUpPhone(server));
  await app.start();
  server.clock.setTime(server.clock.now() + 20 * MINUTE_MS);
  app.flushSteps.mockImplementationOnce(async () =>
    app.watchers.steps!({ at: server.clock.now(), steps: 2200 }),
  );

  await app.finish();

  expect((await app.waitForVerdicts()).records).toMatchObject([
    { verdict: 'verified', steps: 2200 },
  ]);
});

test("an offline walk is split at the member's midnight, despite a lost response", async ({
  server,
}) => {
  await server.setTime('2026-03-04T23:56:30+05:45');
  const phone = await setUpPhone(server, 'Asia/Kathmandu');
  phone.setOnline(false);
  const app = await launchApp(server, phone);
  await app.start();
  await app.simulateWalk(600);
  await app.finish();
  phone.interceptOnce('/evidence', dropResponse);

  phone.setOnline(true);

  expect((await app.waitForVerdicts()).records).toMatchObject([
    { date: '2026-03-04', verdict: 'verified', steps: 378 },
    { date: '2026-03-05', verdict: 'verified', steps: 702 },
  ]);
});

test("a walk timed by a fast clock is corrected to the server's day", async ({ server }) => {
  await server.setTime('2026-03-04T23:58:00Z');
  const phone = await setUpPhone(server);
  phone.setOnline(false);
  const app = await launchApp(server, phone);
  await app.start();
  await app.simulateWalk(240);
  await app.finish();

  await server.setTime('2026-03-04T23:59:00Z');
  phone.setOnline(true);

  expect((await app.waitForVerdicts()).records).toMatchObject([
    { verdict: 'verified', date: '2026-03-04', steps: 432 },
  ]);
});

test('a walk whose day has closed is stored as late', async ({ server }) => {
  const phone = await setUpPhone(server);
  phone.setOnline(false);
  const app = await launchApp(server, phone);
  await app.start();
  await app.simulateWalk(120);
  await app.finish();

  await server.setTime(server.clock.now() + 14 * DAY_MS);
  phone.setOnline(true);

  expect(await app.waitForVerdicts()).toMatchObject({
    records: [{ steps: 216, rejectReason: 'late' }],
  });
});

test('short sessions in a row are all verified', async ({ server }) => {
  const app = await launchApp(server, await setUpPhone(server));

  for (let sessionCount = 0; sessionCount < 3; sessionCount += 1) {
    await app.start();
    await app.simulateWalk(20);
    await app.finish();

    expect((await app.waitForVerdicts()).records).toMatchObject([
      { verdict: 'verified', steps: 36 },
    ]);
  }
});

test('coordinates are neither stored nor sent', async ({ server }) => {
  const phone = await setUpPhone(server);
  const setItem = vi.spyOn(phone.services.storage, 'setItem');
  const app = await launchApp(server, phone);
  await app.start();
  await app.simulateWalk(700);
  await app.finish();
  const { records } = await app.waitForVerdicts();

  const output = JSON.stringify([setItem.mock.calls, phone.requests.map(({ data }) => data)]);

  expect(records[0]!.distanceM).toBeGreaterThan(900);
  expect(output).not.toMatch(/latitude|longitude|-0\.1[56]/);
});

test('a pause keeps only the pedometer on', async ({ server }) => {
  const app = await launchApp(server, await setUpPhone(server));
  await app.start();

  await app.pause();

  expect(Object.keys(app.watchers)).toEqual(['steps']);
});

test.for(['finish', 'close'] as const)('%s stops every sensor', async (action, { server }) => {
  const app = await launchApp(server, await setUpPhone(server));
  await app.start();
  expect(Object.keys(app.watchers)).toHaveLength(4);

  await app[action]();

  expect(app.watchers).toEqual({});
});
