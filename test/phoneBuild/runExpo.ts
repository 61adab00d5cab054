import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { OFFLINE_EXPO_ENVIRONMENT } from '../../dev/expoEnvironment';

export const PROJECT_ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const SERVER_URL = 'https://walk.example.com';

/** Runs Expo's CLI, which needs no platform SDK for these commands. */
export function runExpo(args: string[], { cwd = PROJECT_ROOT, serverUrl = SERVER_URL } = {}) {
  return promisify(execFile)(join(PROJECT_ROOT, 'node_modules/.bin/expo'), args, {
    cwd,
    env: {
      ...process.env,
      ...OFFLINE_EXPO_ENVIRONMENT,
      // Vitest sets NODE_ENV, and Expo would keep it instead of setting its own.
      NODE_ENV: undefined,
      CI: '1',
      WAYFELLOW_SERVER_URL: serverUrl,
      WAYFELLOW_APP_ID: 'com.example.walk',
      WAYFELLOW_BUILD_NUMBER: '42',
      WAYFELLOW_APPLE_TEAM_ID: 'TEAM123456',
    },
  });
}
