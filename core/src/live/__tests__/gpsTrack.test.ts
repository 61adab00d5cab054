import { describe, expect, test } from 'vitest';
import { sumValues } from '../../evidence/measurements';
import { addFix, endTrack, type GpsTrack } from '../gpsTrack';
import type { LocationFix } from '../readings';

const SEEDS = Array.from({ length: 200 }, (_, index) => index + 1);
const EARTH_RADIUS_M = 6_371_000;

/** A Lehmer generator with a Box-Muller transform. */
function createGaussianGenerator(seed: number) {
  let state = seed * 7_919_333;
  function getUniform() {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  }
  return () => Math.sqrt(-2 * Math.log(getUniform())) * Math.cos(2 * Math.PI * getUniform());
}

/** Fixes along a line to the east, turning back every `lapM`. `noiseM` is the standard deviation on each axis. */
function buildFixes({
  seconds = 600,
  metresPerSecond = 1.4,
  intervalSeconds = 2,
  noiseM = 0,
  noiseCorrelation = 0,
  seed = 1,
  lapM = Infinity,
  startM = 0,
  origin = { latitude: 59.3, longitude: 18 },
  getNorthM = (second: number): number => second * 0,
}) {
  const getGaussian = createGaussianGenerator(seed);
  const getNextNoise = (previous: number) =>
    previous * noiseCorrelation + getGaussian() * noiseM * Math.sqrt(1 - noiseCorrelation ** 2);
  const toDegrees = (metres: number) => (metres / EARTH_RADIUS_M) * (180 / Math.PI);
  const fixes: LocationFix[] = [];
  let noise = { east: getGaussian() * noiseM, north: getGaussian() * noiseM };

  for (let second = 0; second <= seconds; second += intervalSeconds) {
    noise = { east: getNextNoise(noise.east), north: getNextNoise(noise.north) };
    const walkedM = (startM + second * metresPerSecond) % (2 * lapM);
    const eastM = Math.min(walkedM, 2 * lapM - walkedM) + noise.east;
    const longitude =
      origin.longitude + toDegrees(eastM) / Math.cos((origin.latitude * Math.PI) / 180);
    fixes.push({
      at: second * 1000,
      latitude: origin.latitude + toDegrees(getNorthM(second) + noise.north),
      longitude: longitude > 180 ? longitude - 360 : longitude,
      accuracyM: 10,
      isMocked: false,
    });
  }
  return fixes;
}

function measureTrack(fixes: LocationFix[], hasRecentSteps = false) {
  let track: GpsTrack | null = null;
  let distanceM = 0;
  for (const fix of fixes) {
    const update = addFix(track, fix, hasRecentSteps);
    track = update.track;
    distanceM += sumValues(update.legs);
  }
  return distanceM + sumValues(endTrack(track));
}

describe.each([1, 2, 5])(
  'with a fix every %i s and 5 m of noise, over 200 seeds',
  (intervalSeconds) => {
    function getLargestError(expectedM: number, options: Parameters<typeof buildFixes>[0]) {
      const distances = SEEDS.map((seed) =>
        measureTrack(buildFixes({ seed, intervalSeconds, noiseM: 5, ...options })),
      );
      return Math.max(...distances.map((distanceM) => Math.abs(distanceM - expectedM)));
    }

    test('standing still for ten minutes adds under 20 m', () => {
      expect(getLargestError(0, { metresPerSecond: 0 })).toBeLessThan(20);
    });

    test('standing still adds under 20 m when the error drifts slowly', () => {
      expect(getLargestError(0, { metresPerSecond: 0, noiseCorrelation: 0.95 })).toBeLessThan(20);
    });

    test.each([0.8, 1.25, 2])(
      'a straight 1 km at %f m/s comes to within 50 m',
      (metresPerSecond) => {
        const seconds = 1000 / metresPerSecond;
        expect(getLargestError(1000, { metresPerSecond, seconds })).toBeLessThan(50);
      },
    );

    test('a straight 1 km comes to within 5% when the error drifts slowly', () => {
      const options = { metresPerSecond: 1.25, seconds: 800, noiseCorrelation: 0.95 };
      expect(getLargestError(1000, options)).toBeLessThan(50);
    });
  },
);

describe.each([50, 80])('up and down a %i m path with 3 m of noise, while steps arrive', (lapM) => {
  test.each([1.0, 1.37, 1.8])(
    'at %f m/s comes to nine tenths of the distance or more',
    (metresPerSecond) => {
      const shares = SEEDS.slice(0, 50).map((seed) => {
        const options = { seed, lapM, metresPerSecond, seconds: 1800, noiseM: 3, startM: seed * 7 };
        return (
          measureTrack(
            buildFixes({
              ...options,
              noiseCorrelation: seed % 2 ? 0.9 : 0,
              intervalSeconds: seed % 3 ? 2 : 1,
            }),
            true,
          ) /
          (1800 * metresPerSecond)
        );
      });

      expect(Math.min(...shares)).toBeGreaterThanOrEqual(0.9);
      expect(Math.max(...shares)).toBeLessThan(1.08);
    },
  );
});

test('a straight 1 km with 5 m of noise comes to within 50 m while steps arrive', () => {
  const errors = SEEDS.map((seed) => {
    const fixes = buildFixes({
      seed,
      noiseM: 5,
      metresPerSecond: 1.25,
      seconds: 800,
      noiseCorrelation: seed % 2 ? 0.95 : 0,
    });
    return Math.abs(measureTrack(fixes, true) - 1000);
  });

  expect(Math.max(...errors)).toBeLessThan(50);
});

describe.each([30_000, 300])('a jump of %i m', (jumpM) => {
  const jumps = [
    { name: 'one fix', from: 300, to: 300 },
    { name: 'a minute', from: 300, to: 360 },
    { name: 'the first fix', from: 0, to: 0 },
    { name: 'the rest of the walk', from: 300, to: 600 },
  ];

  test.each(jumps)('for $name adds no distance to a walk', ({ from, to }) => {
    const getNorthM = (second: number) => (second >= from && second <= to ? jumpM : 0);

    const distanceM = measureTrack(buildFixes({ getNorthM }));

    expect(distanceM).toBeLessThanOrEqual(840);
    expect(distanceM).toBeGreaterThan(760);
  });

  test('after two minutes without signal adds no distance', () => {
    const fixes = buildFixes({
      metresPerSecond: 0,
      getNorthM: (second) => (second > 300 ? jumpM * 2 : 0),
    });

    expect(measureTrack(fixes.filter(({ at }) => at <= 240_000 || at >= 360_000))).toBe(0);
  });
});

test.each([
  ['mocked', { isMocked: true }],
  ['inaccurate', { accuracyM: 65 }],
  ['of unknown accuracy', { accuracyM: null }],
])('fixes that are %s add no distance', (_name, changes) => {
  expect(measureTrack(buildFixes({}).map((fix) => ({ ...fix, ...changes })))).toBe(0);
});

test('a repeated timestamp changes nothing', () => {
  const fixes = buildFixes({});
  const repeated = fixes.flatMap((fix) => [fix, { ...fix, latitude: fix.latitude + 0.0002 }]);

  expect(measureTrack(repeated)).toBe(measureTrack(fixes));
});

test('a walk through an underpass keeps its distance', () => {
  const fixes = buildFixes({}).filter(({ at }) => at < 200_000 || at > 320_000);

  expect(measureTrack(fixes)).toBeGreaterThan(820);
});

test('a bus ride is measured, so that its minutes can be told from walking', () => {
  expect(measureTrack(buildFixes({ metresPerSecond: 12 }))).toBeGreaterThan(7000);
});

test('a walk across the antimeridian measures the same as any other', () => {
  const fixes = buildFixes({ origin: { latitude: -16.8, longitude: 179.997 } });

  expect(measureTrack(fixes)).toBeCloseTo(measureTrack(buildFixes({})), 0);
});
