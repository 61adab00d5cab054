export type LiveSensors = Record<string, never>;
