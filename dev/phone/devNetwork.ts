import { AxiosError, getAdapter, type AxiosAdapter } from 'axios';
import type { NetworkMonitor } from '@/services/clientServices';
import { apiUrlState, defineDeviceState } from './deviceState';

export const airplaneModeState = defineDeviceState('airplaneMode', false);

export const devNetwork: NetworkMonitor = {
  isOnline: () => navigator.onLine && !airplaneModeState.get(),
  subscribe(listener) {
    const notifyListener = (): void => listener(devNetwork.isOnline());
    const unsubscribeFromAirplaneMode = airplaneModeState.subscribe(notifyListener);
    window.addEventListener('online', notifyListener);
    window.addEventListener('offline', notifyListener);
    return () => {
      unsubscribeFromAirplaneMode();
      window.removeEventListener('online', notifyListener);
      window.removeEventListener('offline', notifyListener);
    };
  },
};

function assertAirplaneModeOff(): void {
  if (airplaneModeState.get()) throw new AxiosError('Airplane mode is on', AxiosError.ERR_NETWORK);
}

/** In airplane mode no request leaves, and the response to one in flight is lost. */
export const devHttpAdapter: AxiosAdapter = async (config) => {
  assertAirplaneModeOff();
  const response = await getAdapter('xhr')(config);
  assertAirplaneModeOff();
  return response;
};

/** Airplane mode closes the socket, or aborts it before its handshake. */
export function openDevSocket(url: string, token: string): WebSocket {
  const socket = new WebSocket(url, ['bearer', token]);
  function closeInAirplaneMode(): void {
    if (airplaneModeState.get()) socket.close();
  }
  socket.addEventListener('close', airplaneModeState.subscribe(closeInAirplaneMode));
  closeInAirplaneMode();
  return socket;
}

/** expo-image loads the API's images with the global `fetch`, which airplane mode must cut too. */
export function interceptImageRequests(): void {
  const browserFetch = window.fetch;
  window.fetch = async (resource, options) => {
    if (String(resource).startsWith(apiUrlState.get())) assertAirplaneModeOff();
    return browserFetch(resource, options);
  };
}
