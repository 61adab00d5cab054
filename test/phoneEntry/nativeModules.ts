import { randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import { NativeModules, Platform } from 'react-native';
import {
  createAppleHealthKitModule,
  createHealthConnectModule,
  type RecordedWalk,
} from './healthModules';
import { createNetworkModules } from './networkModules';
import { createNotifeeModule } from './notifeeModule';
import { createLocationModule, createPedometerModule } from './sensorModules';
import { createAsyncStorageModule, createSecureStoreModule } from './storageModules';

export const TASK_EVENT_NAME = 'TaskManager.executeTask';

const TASKS_AVAILABLE = 2;

type ModuleLookup = (name: string) => unknown;

function registerReactModules(modules: Record<string, object>) {
  for (const [name, methods] of Object.entries(modules)) {
    const value = { addListener() {}, removeListeners() {}, ...methods };
    Object.defineProperty(NativeModules, name, { configurable: true, value });
  }
}

/** Any other Expo module keeps the stub that jest-expo gives it. */
function registerExpoModules(modules: Record<string, object | null>) {
  const registry = jest.requireMock<Record<string, ModuleLookup>>('expo-modules-core');
  for (const lookupName of ['requireNativeModule', 'requireOptionalNativeModule']) {
    const requireStub = registry[lookupName];
    registry[lookupName] = (name) => (name in modules ? modules[name] : requireStub(name));
  }
}

/** Fakes the native side of each library that the app needs answers from, and returns its state. */
export function installNativeModules(launchUrl: string) {
  const state = {
    walks: [] as RecordedWalk[],
    storedItems: new Map<string, string>(),
    secureItems: new Map<string, string>(),
    triggerTimes: new Map<string, number>(),
    registeredTasks: [] as string[],
    taskResults: [] as number[],
    locationTasks: new Set<string>(),
    pedometer: createPedometerModule(),
  };
  const { ExpoFetchModule, ...networkModules } = createNetworkModules();
  const localization = jest.requireActual<object>('expo-localization/mocks/ExpoLocalization');

  registerReactModules({
    ...networkModules,
    ...(Platform.OS === 'ios'
      ? { AppleHealthKit: createAppleHealthKitModule(state.walks) }
      : { HealthConnect: createHealthConnectModule(state.walks) }),
    AppState: { getConstants: () => ({ initialAppState: 'active' }), getCurrentAppState() {} },
    IntentAndroid: { getInitialURL: async () => launchUrl },
    LinkingManager: { getInitialURL: async () => launchUrl },
    NotifeeApiModule: createNotifeeModule(state.triggerTimes),
    RNBackgroundTimer: { setTimeout() {} },
    RNCAsyncStorage: createAsyncStorageModule(state.storedItems),
    RNCNetInfo: {
      configure() {},
      getCurrentState: async () => ({ type: 'wifi', isConnected: true, details: {} }),
    },
    RNViewShot: {},
  });
  registerExpoModules({
    ExpoFetchModule,
    ExpoBackgroundTask: {
      getStatusAsync: async () => TASKS_AVAILABLE,
      registerTaskAsync: async (name: string) => void state.registeredTasks.push(name),
    },
    ExpoCrypto: { randomUUID },
    ExpoGo: null,
    ExpoLightSensor: {},
    ExpoLinking: { getLinkingURL: () => launchUrl },
    ExpoLocation: createLocationModule(state.locationTasks),
    ExpoLocalization: { ...localization, getCalendars: () => [{ timeZone: backend.timeZone }] },
    ExpoSecureStore: createSecureStoreModule(state.secureItems),
    ExpoTaskManager: {
      EVENT_NAME: TASK_EVENT_NAME,
      addListener() {},
      removeListeners() {},
      isTaskRegisteredAsync: async (name: string) => state.registeredTasks.includes(name),
      async notifyTaskFinishedAsync(_name: string, { result }: { result: number }) {
        state.taskResults.push(result);
      },
    },
    ExponentPedometer: state.pedometer,
    ExponentConstants: {
      executionEnvironment: 'bare',
      manifest: { scheme: 'wayfellow', extra: { serverUrl: backend.server.url } },
    },
  });
  return state;
}
