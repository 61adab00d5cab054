import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

// Headless suites end in .test.ts; Jest runs the .test.tsx suites, which need React Native.
export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('./src', import.meta.url)) } },
  cacheDir: 'build/vitest',
  test: {
    include: ['{core,server,src,dev,test}/**/*.test.ts'],
    globalSetup: ['test/support/templateDatabase.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    maxWorkers: 3,
  },
});
