import type { HealthRecord } from '@wayfellow/core/evidence/sample';
import type { HealthAccessState, HealthSource, OptionalPermission } from '@/services/healthSource';
import { defineDeviceState } from './deviceState';

export const healthAccessState = defineDeviceState<HealthAccessState>(
  'healthAccess',
  'notRequested',
);
/** What the member answers when the system asks. */
export const healthPromptAnswerState = defineDeviceState<HealthAccessState>(
  'healthPromptAnswer',
  'granted',
);
export const healthRecordsState = defineDeviceState<HealthRecord[]>('healthRecords', []);
/** Returned only to a read that asks for wheelchair pushes. */
export const pushRecordsState = defineDeviceState<HealthRecord[]>('pushRecords', []);
export const missingPermissionsState = defineDeviceState<OptionalPermission[]>(
  'missingHealthPermissions',
  [],
);
export const healthReadFailsState = defineDeviceState('healthReadFails', false);

export const devHealthSource: HealthSource = {
  getAccess: async () => healthAccessState.get(),
  async requestAccess() {
    if (healthAccessState.get() === 'notRequested')
      healthAccessState.set(healthPromptAnswerState.get());
    return healthAccessState.get();
  },
  async readRecords({ start, end }, { includesPushes }) {
    if (healthReadFailsState.get()) throw new Error('Simulated health store read failure');
    const records = [
      ...healthRecordsState.get(),
      ...(includesPushes ? pushRecordsState.get() : []),
    ];
    return {
      records: records.filter((record) => record.end >= start && record.start < end),
      isComplete: true,
      missingPermissions: missingPermissionsState.get(),
    };
  },
  async openSettings() {
    healthAccessState.set('granted');
    document.dispatchEvent(new Event('visibilitychange'));
  },
};
