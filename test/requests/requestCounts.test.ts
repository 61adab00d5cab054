import { describe, expect, test as baseTest, vi } from 'vitest';
import {
  createRequestScenarios,
  GROUP_SIZE,
  REQUEST_TARGETS,
  STEPS_PER_WALK,
  type AdvanceTime,
} from '../support/requestScenarios';
import { startTestServer, UNLIMITED_RATES } from '../support/testServer';

const TIME_STEP_MS = 100;
const IDLE_POLL_COUNT = 3;
const setRealTimeout = setTimeout;

/** Timers stand still while a request is open, so no count depends on the machine's speed. */
const advanceFakeTime: AdvanceTime = async (durationMs, isBusy) => {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= TIME_STEP_MS) {
    for (let idleCount = 0; idleCount < IDLE_POLL_COUNT; idleCount = isBusy() ? 0 : idleCount + 1)
      await new Promise((resolve) => setRealTimeout(resolve, 1));
    vi.advanceTimersByTime(Math.min(TIME_STEP_MS, remainingMs));
  }
};

const test = baseTest.extend<{ scenarios: ReturnType<typeof createRequestScenarios> }>({
  scenarios: async ({}, provide) => {
    const server = await startTestServer({ settings: UNLIMITED_RATES });
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'], shouldClearNativeTimers: true });
    const scenarios = createRequestScenarios(server, advanceFakeTime);
    await provide(scenarios);
    scenarios.stopApps();
    vi.useRealTimers();
    await server.stop();
  },
});

describe.each([1, 20])('with %i groups', (groupCount) => {
  test('a launch reaches a fresh Home within the target', async ({ scenarios }) => {
    const launches = await scenarios.measureLaunches(groupCount);

    for (const { requests } of Object.values(launches))
      expect(requests.length, requests.join()).toBeLessThanOrEqual(REQUEST_TARGETS.launch);
    expect(launches.changed.shownData.groups).toMatchObject(
      Array(groupCount).fill({
        challenges: { steps: 2 * STEPS_PER_WALK },
        latestMessage: { body: 'Morning!' },
      }),
    );
    expect(launches.nextMorning.shownData.groups).toMatchObject(
      Array(groupCount).fill({
        challenges: { steps: STEPS_PER_WALK, weekly: { verifiedValue: 4 * STEPS_PER_WALK } },
      }),
    );
  });
});

test('the idle prefetch repeats only a feed that has changed', async ({ scenarios }) => {
  const { changed, unchanged } = await scenarios.measureLaunches(1);

  expect(changed.prefetchRequests).toEqual([expect.stringMatching(/\/messages$/)]);
  expect(unchanged.prefetchRequests).toEqual([]);
});

test('new steps update the badges without a request', async ({ scenarios }) => {
  const { nextMorning } = await scenarios.measureLaunches(1);

  expect([...nextMorning.requests, ...nextMorning.prefetchRequests]).not.toContain(
    'GET /me/badges',
  );
  expect(nextMorning.badges).toContainEqual(
    expect.objectContaining({ key: 'distance_marathon', value: 2960 }),
  );
});

test(
  'one sync reaches 50 open apps within the target',
  { timeout: 180_000 },
  async ({ scenarios }) => {
    const { requestCount, shownData } = await scenarios.measureOneSync();

    expect(requestCount).toBeLessThanOrEqual(REQUEST_TARGETS.oneSync);
    expect(shownData.map(({ groups }) => groups[0].friends[0].value)).toEqual(
      Array(GROUP_SIZE - 1).fill(2 * STEPS_PER_WALK),
    );
  },
);

describe('while 49 friends sync in a minute', () => {
  test('Home follows within the target', async ({ scenarios }) => {
    const { requestCount, shownData } = await scenarios.measureIdleViewer('home');

    expect(requestCount).toBeLessThanOrEqual(REQUEST_TARGETS.idleViewer);
    expect(shownData.groups[0].standing.rank).toBe(GROUP_SIZE);
  });

  test('the leaderboard follows within the target', async ({ scenarios }) => {
    const { requestCount, shownData } = await scenarios.measureIdleViewer('leaderboard');

    expect(requestCount).toBeLessThanOrEqual(REQUEST_TARGETS.idleViewer);
    expect(shownData.at(-1).rank).toBe(GROUP_SIZE);
  });
});
