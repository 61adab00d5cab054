import { queryOptions } from '@tanstack/react-query';
import { SECOND_MS } from '@wayfellow/core/dates';
import { devRoutes, type DevStatus } from '../devRoutes';
import { devApi } from '../phone/devApi';
import { raiseClockOffset } from '../phone/devClock';
import { clockOffsetState, demoIdState } from '../phone/deviceState';
import { bringAppToForeground, replacePhone } from './phoneControl';

/** Makes this tab follow a clock move or a reset, whichever tab caused it. */
export async function applyDevStatus({ demoId, clockOffsetMs }: DevStatus): Promise<void> {
  const previousDemoId = demoIdState.get();
  if (demoId !== previousDemoId) {
    demoIdState.set(demoId);
    clockOffsetState.set(clockOffsetMs);
    if (previousDemoId !== null) await replacePhone();
  } else if (clockOffsetMs > clockOffsetState.get()) {
    raiseClockOffset(clockOffsetMs);
    bringAppToForeground();
  }
}

export const devStatusQuery = queryOptions({
  queryKey: ['devStatus'],
  async queryFn() {
    const status = await devApi.call(devRoutes.getStatus);
    await applyDevStatus(status);
    return status;
  },
  refetchInterval: SECOND_MS,
  networkMode: 'always',
  retry: false,
});
