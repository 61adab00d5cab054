import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** Removed when the current test ends. */
export async function createTemporaryDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'wayfellow-'));
  onTestFinished(() => rm(directory, { recursive: true, force: true }));
  return directory;
}
