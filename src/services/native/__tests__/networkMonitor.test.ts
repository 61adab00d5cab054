import { expect, test, vi } from 'vitest';
import { test as serverTest } from '../../../../test/support/serverTest';
import { createNetworkMonitor } from '../networkMonitor';

function setUpMonitor(apiUrl = 'https://walk.example.com') {
  const netInfo = { configure: vi.fn(), addEventListener: vi.fn(), refresh: vi.fn() };
  const appState = { addEventListener: vi.fn() };
  const monitor = createNetworkMonitor({ netInfo, appState, apiUrl });
  return { monitor, netInfo, emitState: netInfo.addEventListener.mock.calls[0][0] };
}

serverTest("our server passes NetInfo's HEAD probe", async ({ server }) => {
  const { reachabilityUrl, reachabilityTest } = setUpMonitor(server.url).netInfo.configure.mock
    .calls[0][0];
  expect(reachabilityUrl).toBe(`${server.url}/health`);

  const response = await fetch(reachabilityUrl, { method: 'HEAD' });

  expect(await reachabilityTest(response)).toBe(true);
});

test.each([
  [{ type: 'unknown', isConnected: null, isInternetReachable: null }, true],
  [{ type: 'wifi', isConnected: true, isInternetReachable: null }, true],
  [{ type: 'wifi', isConnected: true, isInternetReachable: false }, false],
  [{ type: 'none', isConnected: false, isInternetReachable: false }, false],
])('for %o isOnline is %s', (state, expected) => {
  const { monitor, emitState } = setUpMonitor();

  emitState(state);

  expect(monitor.isOnline()).toBe(expected);
});

test('a listener is called only when the online state changes', () => {
  const { monitor, emitState } = setUpMonitor();
  const listener = vi.fn();
  monitor.subscribe(listener);

  emitState({ type: 'wifi', isConnected: true, isInternetReachable: true });
  emitState({ type: 'none', isConnected: false, isInternetReachable: false });
  emitState({ type: 'cellular', isConnected: true, isInternetReachable: null });
  emitState({ type: 'cellular', isConnected: true, isInternetReachable: true });

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
