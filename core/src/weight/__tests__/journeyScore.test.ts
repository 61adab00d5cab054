import { expect, test } from 'vitest';
import { addDays } from '../../dates';
import { toGoalGrams } from '../goal';
import { toGrams } from '../grams';
import { scoreJourney } from '../journeyScore';

const season = { startDate: '2026-03-04', endDate: '2026-03-31', joinedDate: '2026-03-04' };

/** Each inner array holds one week's weigh-ins in kg, on consecutive days. */
function scoreWeeks(
  kgByWeek: number[][],
  { goalKg = 58, joinedDate = season.joinedDate, today = '2026-04-20' } = {},
) {
  const weighIns = kgByWeek.flatMap((weights, weekIndex) =>
    weights.map((kg, dayIndex) => ({
      date: addDays(season.startDate, weekIndex * 7 + dayIndex),
      grams: toGrams(kg, 'kg'),
      isScored: true,
    })),
  );
  const goal = toGoalGrams({ startKg: 64.4, goalKg });
  return scoreJourney({ ...season, ...goal, joinedDate, weighIns, forfeitedWeeks: [] }, today);
}

function listOutcomes(...parameters: Parameters<typeof scoreWeeks>) {
  return scoreWeeks(...parameters).weeks.map((week) => week.outcome);
}

test.each([
  [63.4, 'progress', 15],
  [63.399, 'tooFast', 5],
  [64.399, 'progress', 15],
  [64.4, 'noLoss', 5],
  [65, 'noLoss', 5],
])('64.4 kg to %d kg is %s and totals %i', (kg, outcome, total) => {
  expect(scoreWeeks([[kg]])).toMatchObject({ total, weeks: { 0: { outcome } } });
});

test('a fourth weigh-in earns no points of its own', () => {
  expect(scoreWeeks([[65, 65, 65, 65]]).total).toBe(15);
});

test('a fourth weigh-in counts toward the average', () => {
  expect(listOutcomes([[64.5, 64.5, 64.5, 64]])[0]).toBe('progress');
});

test('averages are compared without rounding', () => {
  expect(listOutcomes([[63.4, 63.4, 63.399]])[0]).toBe('tooFast');
});

test('after an empty week, the loss is divided by the weeks between', () => {
  expect(listOutcomes([[64], [], [62]])).toEqual(['progress', 'empty', 'progress', 'empty']);
  expect(listOutcomes([[64], [], [61.999]])[2]).toBe('tooFast');
});

test("a week's progress points are given once it is over", () => {
  expect(scoreWeeks([[64]], { today: '2026-03-10' }).total).toBe(5);
  expect(scoreWeeks([[64]], { today: '2026-03-11' }).total).toBe(15);
});

test('a loss beyond the goal earns no progress points', () => {
  expect(listOutcomes([[63.9], [63.5]], { goalKg: 63.9 }).slice(0, 2)).toEqual([
    'progress',
    'atGoal',
  ]);
});

test('reaching the goal earns 50 once, also when the weight rises again', () => {
  expect(scoreWeeks([[63.9, 63.8], [65]], { goalKg: 63.9 }).goalPoints).toBe(50);
});

test('a journey that has not begun has no weeks', () => {
  expect(scoreWeeks([], { today: '2026-03-03' })).toEqual({ weeks: [], goalPoints: 0, total: 0 });
});

test('the start weight stands for the week before the goal was set', () => {
  expect(listOutcomes([[], [], [64.4, 61.4, 59.9]], { joinedDate: '2026-03-18' })[2]).toBe(
    'tooFast',
  );
});

test('a goal set before the season allows one week of loss in week 1', () => {
  expect(listOutcomes([[63]], { joinedDate: '2026-02-01' })[0]).toBe('tooFast');
});

test.each([
  [63.05, 50],
  [63.051, 0],
])('%d kg with a goal of 63 kg earns %i goal points', (kg, goalPoints) => {
  expect(scoreWeeks([[kg]], { goalKg: 63 }).goalPoints).toBe(goalPoints);
});
