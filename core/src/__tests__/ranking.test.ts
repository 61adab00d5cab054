import { expect, test } from 'vitest';
import { rankByPoints } from '../ranking';

test('equal points share a rank and the next rank is skipped', () => {
  const rows = rankByPoints([5, 16, 30, 16].map((points) => ({ points })));

  expect(rows).toEqual([
    { rank: 1, points: 30 },
    { rank: 2, points: 16 },
    { rank: 2, points: 16 },
    { rank: 4, points: 5 },
  ]);
});
