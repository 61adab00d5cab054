import '@/locales/setUpTranslations';
import { describe, expect, test, vi } from 'vitest';
import { buildChallengeReminders } from '../challengeReminders';
import { buildWeighInReminders } from '../weighInReminders';

// Daylight saving time starts there on Sunday 8 March 2026.
vi.stubEnv('TZ', 'America/New_York');

const WEDNESDAY_MORNING = Date.parse('2026-03-04T07:00:00-05:00');
const IOS_PENDING_NOTICE_LIMIT = 64;
const JOURNEY = {
  seasonId: 'season-1',
  startDate: '2026-03-04',
  endDate: '2026-03-10',
  lastWeighInDate: null,
};

function buildGroup({ groupName = 'Lunch Walkers', daily = {}, weekly = {} } = {}) {
  const challenge = {
    groupId: groupName,
    metric: 'steps',
    verifiedValue: 0,
    status: 'open',
    isWarmUp: false,
  };
  return {
    groupName,
    date: '2026-03-04',
    daily: { ...challenge, target: 6000, ...daily },
    weekly: { ...challenge, target: 40_000, ...weekly },
  };
}

function findReminder(id, groups, { now = WEDNESDAY_MORNING } = {}) {
  return buildChallengeReminders(groups, now).find((reminder) => reminder.id === id);
}

function listCheckInTimes(journeys) {
  return buildWeighInReminders(journeys, WEDNESDAY_MORNING).map(({ showAt }) =>
    new Date(showAt).toISOString(),
  );
}

describe('reminders with a goal', () => {
  const GOAL_BODY = 'See how close you are to your goal.';
  const GROUP_BODY = 'Open Wayfellow to sync, and see how close you are in Lunch Walkers.';

  function findBody(date, groups, goalSteps, steps) {
    const goal = {
      steps: goalSteps,
      today: { date: '2026-03-04', goalSteps, steps, isAway: false },
    };
    const reminders = buildChallengeReminders(groups, WEDNESDAY_MORNING, goal);
    return reminders.find(({ id }) => id === `daily.${date}`)?.body;
  }

  test.each([
    ['follows a lower goal', {}, 3000, 1000, GOAL_BODY],
    ['is dropped once a lower goal is met', {}, 3000, 3500, undefined],
    ['follows the target under a higher goal', {}, 9000, 1000, GROUP_BODY],
    [
      'is dropped once the target under a higher goal is met',
      { status: 'completed' },
      9000,
      7000,
      undefined,
    ],
    [
      'compares a distance target with the goal in metres',
      { metric: 'distance_m', target: 4000 },
      5000,
      0,
      GOAL_BODY,
    ],
  ])("today's %s", (_name, daily, goalSteps, steps, expected) => {
    expect(findBody('2026-03-04', [buildGroup({ daily })], goalSteps, steps)).toBe(expected);
  });

  test.each(['2026-03-04', '2026-03-05'])(
    'without a group, %s has one only with a goal',
    (date) => {
      expect(findBody(date, [], 3000, 0)).toBe(GOAL_BODY);
      expect(findBody(date, [], null, 0)).toBeUndefined();
    },
  );
});

describe('challenge reminders', () => {
  test("today's is at 19:00 and names the group closest to its target", () => {
    const groups = [
      buildGroup(),
      buildGroup({ groupName: 'Family', daily: { verifiedValue: 5200 } }),
    ];

    expect(findReminder('daily.2026-03-04', groups)).toMatchObject({
      body: 'Open Wayfellow to sync, and see how close you are in Family.',
      groupId: 'Family',
      showAt: Date.parse('2026-03-04T19:00:00-05:00'),
    });
  });

  test('none quotes a figure, which can be stale when it is shown', () => {
    const groups = [buildGroup({ daily: { verifiedValue: 5200 } })];

    const texts = buildChallengeReminders(groups, WEDNESDAY_MORNING).map(
      ({ title, body }) => `${title} ${body}`,
    );

    expect(texts).toHaveLength(8);
    expect(texts.join()).not.toMatch(/\d/);
  });

  test("completion drops today's and keeps tomorrow's", () => {
    const groups = [buildGroup({ daily: { status: 'completed' } })];

    expect(findReminder('daily.2026-03-04', groups)).toBeUndefined();
    expect(findReminder('daily.2026-03-05', groups)).toBeDefined();
  });

  test('a time that has passed is not scheduled', () => {
    const now = Date.parse('2026-03-04T19:00:00-05:00');

    expect(findReminder('daily.2026-03-04', [buildGroup()], { now })).toBeUndefined();
  });

  test('the time stays 19:00 after the clocks change', () => {
    expect(findReminder('daily.2026-03-08', [buildGroup()]).showAt).toBe(
      Date.parse('2026-03-08T19:00:00-04:00'),
    );
  });

  test('the weekly one is at noon on Sunday', () => {
    expect(findReminder('weekly.2026-03-08', [buildGroup()]).showAt).toBe(
      Date.parse('2026-03-08T12:00:00-04:00'),
    );
  });

  test('a warm-up week has one too', () => {
    expect(
      findReminder('weekly.2026-03-08', [buildGroup({ weekly: { isWarmUp: true } })]),
    ).toBeDefined();
  });

  test('a member without a group has none', () => {
    expect(buildChallengeReminders([], WEDNESDAY_MORNING)).toEqual([]);
  });
});

describe('weigh-in reminders', () => {
  test('fall on Monday, Wednesday and Friday at 08:00', () => {
    expect(listCheckInTimes([JOURNEY])).toEqual([
      '2026-03-04T13:00:00.000Z',
      '2026-03-06T13:00:00.000Z',
      '2026-03-09T12:00:00.000Z',
    ]);
  });

  test('skip a day that already has a weigh-in', () => {
    expect(listCheckInTimes([{ ...JOURNEY, lastWeighInDate: '2026-03-04' }])[0]).toBe(
      '2026-03-06T13:00:00.000Z',
    );
  });

  test('are not doubled by a second journey', () => {
    expect(listCheckInTimes([JOURNEY, { ...JOURNEY, seasonId: 'season-2' }])).toHaveLength(3);
  });

  test('never mention weight', () => {
    const [{ title, body }] = buildWeighInReminders([JOURNEY], WEDNESDAY_MORNING);

    expect(`${title} ${body}`).not.toMatch(/weigh|scale|kg|lb|\d/i);
  });
});

test("all reminders together fit iOS's limit on pending notices", () => {
  const reminders = [
    ...buildChallengeReminders([buildGroup()], WEDNESDAY_MORNING),
    ...buildWeighInReminders([{ ...JOURNEY, endDate: '2026-12-31' }], WEDNESDAY_MORNING),
  ];

  expect(reminders.length).toBeLessThanOrEqual(IOS_PENDING_NOTICE_LIMIT);
});
