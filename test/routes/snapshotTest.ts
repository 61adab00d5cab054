import { test as baseTest } from 'vitest';
import { createScenarioSnapshot, type ScenarioSnapshot } from './scenario';

export const test = baseTest.extend<{ snapshot: ScenarioSnapshot }>({
  snapshot: [
    async ({}, provide) => {
      const snapshot = await createScenarioSnapshot();
      await provide(snapshot);
      await snapshot.drop();
    },
    { scope: 'file' },
  ],
});
