import type { Clock } from '@wayfellow/core/clock';

export const systemClock: Clock = { now: () => Date.now() };
