import { expect, test, vi } from 'vitest';
import { createNetworkMonitor } from '../networkMonitor';

function setUp() {
  const netInfo = { configure: vi.fn(), addEventListener: vi.fn(), refresh: vi.fn() };
  const appState = { addEventListener: vi.fn() };
  const monitor = createNetworkMonitor({ netInfo, appState, apiUrl: 'https://walk.example.com' });
  return { monitor, netInfo, emitState: netInfo.addEventListener.mock.calls[0][0] };
}

test('reachability is probed at our own server', () => {
  expect(setUp().netInfo.configure.mock.calls[0][0].reachabilityUrl).toBe(
    'https://walk.example.com/health',
  );
});

test.each([
  [{ type: 'unknown', isConnected: null, isInternetReachable: null }, true],
  [{ type: 'wifi', isConnected: true, isInternetReachable: null }, true],
  [{ type: 'wifi', isConnected: true, isInternetReachable: false }, false],
  [{ type: 'none', isConnected: false, isInternetReachable: false }, false],
])('for %o isOnline is %s', (state, expected) => {
  const { monitor, emitState } = setUp();

  emitState(state);

  expect(monitor.isOnline()).toBe(expected);
});

test('a listener is called only when the online state changes', () => {
  const { monitor, emitState } = setUp();
  const listener = vi.fn();
  monitor.subscribe(listener);

  emitState({ type: 'wifi', isConnected: true, isInternetReachable: true });
  emitState({ type: 'none', isConnected: false, isInternetReachable: false });
  emitState({ type: 'cellular', isConnected: true, isInternetReachable: null });
  emitState({ type: 'cellular', isConnected: true, isInternetReachable: true });

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
