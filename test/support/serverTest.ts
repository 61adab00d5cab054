import { test as baseTest } from 'vitest';
import { startTestServer, type TestServer } from './testServer';

/** Vitest's `test` with a `server` fixture: a fresh server and database for each test. */
export const test = baseTest.extend<{ server: TestServer }>({
  server: async ({}, provide) => {
    const server = await startTestServer();
    await provide(server);
    await server.stop();
  },
});
