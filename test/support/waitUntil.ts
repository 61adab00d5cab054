import { setTimeout as sleep } from 'node:timers/promises';

/** Polls until `getResult` returns something truthy, and resolves with it. */
export async function waitUntil<Result>(
  description: string,
  getResult: () => Result | Promise<Result>,
  timeoutMs = 30_000,
) {
  const deadline = performance.now() + timeoutMs;
  for (let delayMs = 10; performance.now() < deadline; delayMs = Math.min(250, delayMs * 1.5)) {
    const result = await getResult();
    if (result) return result as Exclude<Awaited<Result>, false | null | undefined>;
    await sleep(delayMs);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting until ${description}`);
}
