import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout as sleep } from 'node:timers/promises';
import { OFFLINE_EXPO_ENVIRONMENT } from './expoEnvironment';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const POLL_INTERVAL_MS = 250;

/** Serves the dev entry on loopback. Expo must run inside dev/, or it builds the phone's entry. */
export function startExpo(port: number, apiUrl: string): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--localhost', '--port', String(port)], {
    cwd: import.meta.dirname,
    env: { ...process.env, ...OFFLINE_EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: apiUrl },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

export async function waitUntilServing(url: string): Promise<void> {
  while (!(await fetch(url).catch(() => undefined))?.ok) await sleep(POLL_INTERVAL_MS);
}
