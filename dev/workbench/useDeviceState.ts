import { useSyncExternalStore } from 'react';
import type { DeviceState } from '../phone/deviceState';

export function useDeviceState<Value>(state: DeviceState<Value>): Value {
  return useSyncExternalStore(state.subscribe, state.get);
}
