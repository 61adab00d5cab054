import type { LiveSensors } from '@/services/liveSensors';

export const devLiveSensors: LiveSensors = {};
