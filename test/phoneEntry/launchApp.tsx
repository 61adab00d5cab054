import { resolve } from 'node:path';
import { jest } from '@jest/globals';
import { render } from '@testing-library/react-native/pure';
import { requireContext } from 'expo-router/internal/testing';
import { AppRegistry, DeviceEventEmitter } from 'react-native';
import { installNativeModules, TASK_EVENT_NAME } from './nativeModules';

// React Native's preset replaces these two in JavaScript.
jest.unmock('react-native/Libraries/AppState/AppState');
jest.unmock('react-native/Libraries/Linking/Linking');

const HERMES_INTL_MEMBERS = ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'];

export type RunningApp = ReturnType<typeof launchApp>;

/** Replaces Node's globals with React Native's and Expo's, in the order of a launch. */
function installGlobals() {
  jest.requireActual('react-native/Libraries/Core/setUpXHR');
  jest.isolateModules(() => void jest.requireActual('expo/src/winter'));
  for (const name of Object.getOwnPropertyNames(Intl)) {
    if (!HERMES_INTL_MEMBERS.includes(name)) Reflect.deleteProperty(Intl, name);
  }
  // Updates follow real network events, which no `act` can enclose.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
}

/** Jest has no `require.context`, so these two modules load the same files without it. */
function replaceMetroContexts() {
  jest.doMock('@/routeContext', () => ({ routeContext: requireContext(resolve('app')) }));
  jest.doMock('@/locales/loadBundledCatalog', () => ({
    loadBundledCatalog: (language: string) =>
      jest.requireActual<{ catalog: object }>(`@/locales/${language}/index`).catalog,
  }));
}

/** Runs index.ts and mounts the component that it registers. Call it once in a test file. */
export function launchApp(launchUrl: string) {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  const nativeState = installNativeModules(launchUrl);
  installGlobals();
  replaceMetroContexts();

  jest.requireActual('../../index');
  const App = registerComponent.mock.lastCall![1]();
  const { unmount } = render(<App />);

  const socketFrames: string[] = [];
  DeviceEventEmitter.addListener('websocketMessage', ({ data }) => socketFrames.push(data));

  return {
    ...nativeState,
    socketFrames,
    openLink: (path: string) => DeviceEventEmitter.emit('url', { url: `wayfellow:/${path}` }),
    setAppState: (state: 'active' | 'background') =>
      DeviceEventEmitter.emit('appStateDidChange', { app_state: state }),
    startTask: (taskName: string) =>
      DeviceEventEmitter.emit(TASK_EVENT_NAME, { executionInfo: { eventId: '1', taskName } }),
    terminate() {
      unmount();
      DeviceEventEmitter.removeAllListeners();
    },
  };
}
