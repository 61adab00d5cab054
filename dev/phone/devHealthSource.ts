import type { HealthRecord } from '@wayfellow/core/evidence/sample';
import type { HealthAccessState, HealthSource } from '@/services/healthSource';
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
export const healthReadFailsState = defineDeviceState('healthReadFails', false);

export const devHealthSource: HealthSource = {
  getAccess: async () => healthAccessState.get(),
  async requestAccess() {
    if (healthAccessState.get() === 'notRequested')
      healthAccessState.set(healthPromptAnswerState.get());
    return healthAccessState.get();
  },
  async readRecords({ start, end }) {
    if (healthReadFailsState.get()) throw new Error('Simulated health store read failure');
    return healthRecordsState.get().filter((record) => record.end >= start && record.start < end);
  },
  async openSettings() {
    healthAccessState.set('granted');
    document.dispatchEvent(new Event('visibilitychange'));
  },
};
