import { expect, test } from 'vitest';
import { listDates } from '../../dates';
import { buildFinale, listChampions, summarizeSeason } from '../finale';

// From a Monday to a Sunday.
const SEASON = { startDate: '2026-03-02', endDate: '2026-03-29' };

type StepPattern = (dayIndex: number) => number;

function calculateFinale(patternByName: Record<string, StepPattern>) {
  const members = Object.entries(patternByName).map(([name, getSteps]) => ({
    userId: name,
    displayName: name,
    days: listDates(SEASON.startDate, SEASON.endDate)
      .map((date, index) => ({ date, steps: getSteps(index) }))
      .filter(({ steps }) => steps > 0)
      .map((day) => ({ ...day, distanceM: 0, completedDaily: day.steps >= 6000 })),
  }));
  const summaries = summarizeSeason(members, SEASON);
  return buildFinale(
    members.map((member) => ({ ...member, summary: summaries.get(member.userId) })),
  )!;
}

/** By key, the holders' names and then the value. */
function getAwards(patternByName: Record<string, StepPattern>) {
  return Object.fromEntries(
    calculateFinale(patternByName).awards.map(({ key, members, value }) => [
      key,
      [...members.map(({ displayName }) => displayName), value],
    ]),
  );
}

test('the totals add up all members, with distance estimated where none is stored', () => {
  expect(calculateFinale({ Ana: () => 8000, Ben: () => 2000 })).toMatchObject({
    steps: 280_000,
    distanceM: 210_000,
    completedDayCount: 28,
  });
});

test('six ways of walking win six different awards', () => {
  expect(
    getAwards({
      Ana: (index) => (index % 7 === 2 ? 0 : 18_000),
      Ben: (index) => (index === 3 ? 31_000 : 0),
      Cleo: (index) => (index % 2 ? 7000 : 6000),
      Dev: () => 2500,
      Elif: (index) => (index < 14 ? 3000 : 4500),
      Femi: (index) => (index % 7 >= 5 ? 7500 : 1000),
    }),
  ).toEqual({
    mostSteps: ['Ana', 432_000],
    bestDay: ['Ben', 31_000],
    longestStreak: ['Cleo', 28],
    mostConsistent: ['Dev', 28],
    mostImproved: ['Elif', 50],
    weekendShare: ['Femi', 75],
  });
});

test('members who tie share an award', () => {
  expect(getAwards({ Ana: () => 9000, Ben: () => 7000 }).longestStreak).toEqual(['Ana', 'Ben', 28]);
});

test('idling through the first half is no improvement', () => {
  const awards = getAwards({ Ana: (index) => (index < 10 ? 0 : 9000), Ben: () => 7000 });

  expect(awards).not.toHaveProperty('mostImproved');
});

test('neither one Saturday nor even walking wins the weekend award', () => {
  const awards = getAwards({ Ana: (index) => (index === 5 ? 9000 : 0), Ben: () => 7000 });

  expect(awards).not.toHaveProperty('weekendShare');
});

test('one completed day is not a streak', () => {
  const awards = getAwards({ Ana: (index) => (index === 5 ? 9000 : 0), Ben: () => 0 });

  expect(awards).not.toHaveProperty('longestStreak');
});

test('a group of one gets only the awards that need no rival', () => {
  expect(getAwards({ Ana: () => 9000 })).toEqual({
    bestDay: ['Ana', 9000],
    longestStreak: ['Ana', 28],
  });
});

test('a season without steps has no awards', () => {
  expect(getAwards({ Ana: () => 0, Ben: () => 0 })).toEqual({});
});

test('first place with no points is no champion', () => {
  expect(listChampions([{ rank: 1, points: 0 }])).toEqual([]);
});
