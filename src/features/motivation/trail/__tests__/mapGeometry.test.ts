import {
  getTrailLengthM,
  listWaypoints,
  TRAIL_KEYS,
} from '@wayfellow/core/motivation/trailCatalog';
import { expect, test } from 'vitest';
import { layOutWaypoints, tracePath } from '../mapGeometry';

test.each(TRAIL_KEYS)(
  "on %s, the path to a waypoint's distance ends at that waypoint",
  (trailKey) => {
    const waypoints = layOutWaypoints(listWaypoints(trailKey), 350, 58);

    for (const { x, y, distanceM } of waypoints) {
      expect(tracePath(waypoints, distanceM).at(-1)).toEqual({
        x: expect.closeTo(x),
        y: expect.closeTo(y),
      });
    }
  },
);

test('a greater distance is always higher on the map', () => {
  const waypoints = layOutWaypoints(listWaypoints('kungsleden'), 350, 58);
  const getY = (distanceM: number) => tracePath(waypoints, distanceM).at(-1)!.y;

  for (let distanceM = 0; distanceM < getTrailLengthM('kungsleden'); distanceM += 1000) {
    expect(getY(distanceM + 1000)).toBeLessThan(getY(distanceM));
  }
});
