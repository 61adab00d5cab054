import { beforeEach, expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { seasonRoutes } from '@wayfellow/core/contracts/seasons';
import { notificationAsync } from 'expo-haptics';
import { useReducedMotion } from 'react-native-reanimated';
import { createFakeGroup, renderApp } from '../../../../../test/support/renderApp';
import { createSeason } from '../../../../../test/support/testSeasons';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual<object>('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual<object>('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

beforeEach(() => {
  jest.mocked(notificationAsync).mockClear();
  jest.mocked(useReducedMotion).mockReturnValue(false);
});

/** Ana is first and Ben second. */
async function createResult({ isFinal = true } = {}) {
  const { server, ana, ben, group } = await createFakeGroup();
  const season = await createSeason(ana, group.id, { type: 'championship' });
  server.addRoute(seasonRoutes.getStandings, () => ({
    season: { ...season, startDate: '2026-02-01', endDate: '2026-02-28', isFinal },
    rows: [
      { rank: 1, userId: ana.id, displayName: 'Ana', points: 400 },
      { rank: 2, userId: ben.id, displayName: 'Ben', points: 300 },
    ],
  }));
  return { ana, ben, path: `/seasons/${season.id}?groupId=${group.id}` };
}

function getCelebration() {
  return {
    hasConfetti: screen.queryByTestId('confetti', { includeHiddenElements: true }) !== null,
    hapticCount: jest.mocked(notificationAsync).mock.calls.length,
  };
}

test('the winner gets confetti and a haptic, and not again after a restart', async () => {
  const { ana, path } = await createResult();
  await renderApp(ana, path);
  await screen.findByText('You won!');
  expect(getCelebration()).toEqual({ hasConfetti: true, hapticCount: 1 });

  await renderApp(ana, path);

  await screen.findByText('You won!');
  expect(getCelebration()).toEqual({ hasConfetti: false, hapticCount: 1 });
});

test('with Reduce Motion the winner gets neither', async () => {
  jest.mocked(useReducedMotion).mockReturnValue(true);
  const { ana, path } = await createResult();

  await renderApp(ana, path);

  await screen.findByText('You won!');
  expect(getCelebration()).toEqual({ hasConfetti: false, hapticCount: 0 });
});

test('the runner-up gets neither', async () => {
  const { ben, path } = await createResult();

  await renderApp(ben, path);

  await screen.findByText('Ana won');
  expect(getCelebration()).toEqual({ hasConfetti: false, hapticCount: 0 });
});

test('a provisional lead is not celebrated', async () => {
  const { ana, path } = await createResult({ isFinal: false });

  await renderApp(ana, path);

  await screen.findByText('Provisional results');
  expect(getCelebration()).toEqual({ hasConfetti: false, hapticCount: 0 });
});
