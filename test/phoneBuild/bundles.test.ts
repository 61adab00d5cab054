import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { PROJECT_ROOT, runExpo } from './runExpo';

const OUTPUT_DIRECTORY = join(PROJECT_ROOT, 'build/phone');
const EXPORT_TIMEOUT_MS = 20 * 60_000;
const MAX_BUNDLE_BYTES = 7_500_000;
const HERMES_MAGIC = 'c61fbc03c103191f';
// Hermes ships no compiler for Linux on Arm.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64';

function readOutput(path: string) {
  return readFileSync(join(OUTPUT_DIRECTORY, path));
}

beforeAll(async () => {
  rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
  const bytecodeArgs = hasHermesCompiler ? [] : ['--no-bytecode'];
  await runExpo(['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...bytecodeArgs]);
}, EXPORT_TIMEOUT_MS);

describe.each(['android', 'ios'])('the %s bundle', (platform) => {
  let bundle: Buffer;
  let sources: string[];

  beforeAll(() => {
    const bundlePath = JSON.parse(readOutput('metadata.json').toString()).fileMetadata[platform]
      .bundle;
    bundle = readOutput(bundlePath);
    sources = JSON.parse(readOutput(`${bundlePath}.map`).toString()).sources;
  });

  test.runIf(hasHermesCompiler)('is Hermes bytecode', () => {
    expect(bundle.toString('hex', 0, 8)).toBe(HERMES_MAGIC);
  });

  test('is at most 7.5 MB', () => {
    expect(bundle.length).toBeLessThanOrEqual(MAX_BUNDLE_BYTES);
  });

  test('contains the phone entry, the native services, the catalogues and the routes', () => {
    expect(sources).toEqual(
      expect.arrayContaining([
        '/index.ts',
        '/src/services/native/createNativeServices.ts',
        '/src/background/runBackgroundSync.ts',
        '/src/locales/de/index.ts',
        '/app/_layout.tsx',
      ]),
    );
  });

  test('contains nothing from dev/, test/, bench/ or the server', () => {
    const forbiddenSources = sources.filter((source) =>
      /^\/(dev|test|bench|server)\/|^\/(src|core)\/.*__tests__/.test(source),
    );

    expect(forbiddenSources).toEqual([]);
  });
});
