import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

/** The suites that need PostgreSQL or a build. All others are unit tests. */
const INTEGRATION_TESTS = [
  'server/src/{commands,db,modules,plugins,web,workflows}/**/*.test.ts',
  'src/background/**/*.test.ts',
  'src/{api,client}/__tests__/{session,socketClient,signOut,lostResponses,profile}.test.ts',
  'src/client/{health,liveSession,queue}/**/*.test.ts',
  'src/features/weight/__tests__/queuedWeighIns.test.ts',
  'dev/server/**/*.test.ts',
  'test/**/*.test.ts',
];

// Headless suites end in .test.ts; Jest runs the .test.tsx suites, which need React Native.
export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('./src', import.meta.url)) } },
  cacheDir: 'build/vitest',
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    maxWorkers: 3,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{core,server}/src/**/*.test.ts', '{src,dev,lint,release}/**/*.test.ts'],
          exclude: INTEGRATION_TESTS,
        },
      },
      {
        extends: true,
        test: {
          name: 'integration',
          include: INTEGRATION_TESTS,
          globalSetup: ['test/support/templateDatabase.ts'],
        },
      },
    ],
  },
});
