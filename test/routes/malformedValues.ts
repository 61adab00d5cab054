import fc from 'fast-check';

const NESTING_DEPTH = 2000;

function buildNestedArray() {
  let value: unknown[] = [];
  for (let depth = 0; depth < NESTING_DEPTH; depth += 1) value = [value];
  return value;
}

const WRONG_TYPES = [undefined, null, true, 'text', '', ' ', [], [null], {}, { length: 1e9 }];
const NUMBERS = [0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, -1e308, '1e999', '9'.repeat(30)];
const DATES = [
  '2026-02-31',
  '0000-00-00',
  '0001-01-01',
  '1900-01-01',
  '2199-12-31',
  '9999-12-31',
  '+275760-09-13',
];
const INSTANTS = [
  '1900-01-01T00:00:00+23:59',
  '2199-12-31T23:59:59.999999999-23:59',
  '2026-03-04T24:60:60Z',
];
const ZONES = ['Mars/Olympus', 'Etc/GMT+99', '+05:30', 'constructor', '__proto__'];
const TEXTS = [
  'a\0b',
  'abc\ud800',
  '\udfffabc',
  "'; drop table users; --",
  '<script>',
  '%',
  '🚶'.repeat(1001),
];
const IDS = ['00000000-0000-0000-0000-000000000000', 'ABCDEF00-0000-4000-8000-000000000000'];
const RANDOM_VALUES = fc.sample(fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }), {
  seed: 422,
  numRuns: 8,
});

export const MALFORMED_VALUES: unknown[] = [
  ...WRONG_TYPES,
  ...NUMBERS,
  ...DATES,
  ...INSTANTS,
  ...ZONES,
  ...TEXTS,
  ...IDS,
  ...RANDOM_VALUES,
  buildNestedArray(),
];

export const MALFORMED_BODIES = [
  '{"unclosed":',
  '{"__proto__":{"admin":true}}',
  '['.repeat(100_000) + ']'.repeat(100_000),
  '{"a":'.repeat(50_000) + '1' + '}'.repeat(50_000),
  '<svg xmlns="http://www.w3.org/2000/svg"/>',
  '',
].map((text) => Buffer.from(text));

/** Truncations of `jpeg`, and copies with seeded bytes overwritten. */
export function listBrokenImages(jpeg: Buffer) {
  const corruptions = fc.sample(fc.tuple(fc.nat(jpeg.length - 8), fc.nat(255)), {
    seed: 415,
    numRuns: 30,
  });
  return [
    ...[3, 20, jpeg.length >> 1, jpeg.length - 4].map((length) => jpeg.subarray(0, length)),
    ...corruptions.map(([offset, byte]) => Buffer.from(jpeg).fill(byte, offset, offset + 8)),
  ];
}

/** The path to every node below `value`. */
export function listPaths(value: unknown): string[][] {
  if (typeof value !== 'object' || value === null || Buffer.isBuffer(value)) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listPaths(child).map((path) => [key, ...path]),
  ]);
}

export function replaceAtPath(
  value: unknown,
  [key, ...remainingPath]: string[],
  replacement: unknown,
): unknown {
  if (key === undefined) return replacement;
  const container = value as Record<string, unknown>;
  return Object.assign(Array.isArray(value) ? [] : {}, container, {
    [key]: replaceAtPath(container[key], remainingPath, replacement),
  });
}
