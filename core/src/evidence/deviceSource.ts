/** One source can send up to three records a day, each under its own `deviceSource`. */
export const RECORD_PARTS = ['timed', 'aggregate', 'burst'] as const;

export type RecordPart = (typeof RECORD_PARTS)[number];

const PART_SUFFIXES: Record<RecordPart, string> = {
  timed: '',
  aggregate: '#lump',
  burst: '#burst',
};

export function formatDeviceSource(sourceName: string, part: RecordPart): string {
  return sourceName + PART_SUFFIXES[part];
}

export function parseDeviceSource(deviceSource: string): { sourceName: string; part: RecordPart } {
  for (const part of ['aggregate', 'burst'] as const) {
    if (deviceSource.endsWith(PART_SUFFIXES[part])) {
      return { sourceName: deviceSource.slice(0, -PART_SUFFIXES[part].length), part };
    }
  }
  return { sourceName: deviceSource, part: 'timed' };
}
