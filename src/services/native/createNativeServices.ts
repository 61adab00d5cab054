import * as Notifee from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import * as FileSystem from 'expo-file-system';
import * as ImageManipulator from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as KeepAwake from 'expo-keep-awake';
import { getCalendars, getLocales } from 'expo-localization';
import * as Location from 'expo-location';
import * as ScreenCapture from 'expo-screen-capture';
import * as SecureStore from 'expo-secure-store';
import { Pedometer } from 'expo-sensors';
import * as ExpoSharing from 'expo-sharing';
import * as TaskManager from 'expo-task-manager';
import { AppState, Linking, NativeModules, Platform, Share } from 'react-native';
import BackgroundTimer from 'react-native-background-timer';
import * as HealthConnect from 'react-native-health-connect';
import { captureRef } from 'react-native-view-shot';
import { loadBundledCatalog } from '@/locales/loadBundledCatalog';
import { freeEntitlements } from '../entitlements';
import type { HealthSource } from '../healthSource';
import type { Services } from '../services';
import { systemClock } from '../systemClock';
import { createAppleBodyMassSource } from './appleBodyMassSource';
import { createAppleHealthSource } from './appleHealthSource';
import { createForegroundMonitor } from './foregroundMonitor';
import { createHealthConnectBodyMassSource } from './healthConnectBodyMassSource';
import { createHealthConnectSource } from './healthConnectSource';
import { createAppSwitcherCover } from './nativeAppSwitcherCover';
import { createNativeLiveSensors } from './nativeLiveSensors';
import { createPhotoFiles, createPhotoPicker, removeOrphanedPhotos } from './nativePhotos';
import { createNativeSharing } from './nativeSharing';
import { createSocketOpener } from './nativeSocket';
import { createNetworkMonitor } from './networkMonitor';
import { createNotifeePushService } from './notifeePushService';
import { createSecretStorage } from './secretStorage';

function getServerUrl(): string {
  const serverUrl: unknown = Constants.expoConfig?.extra?.serverUrl;
  if (typeof serverUrl !== 'string') throw new Error('The app config has no extra.serverUrl');
  return serverUrl;
}

function openUrl(url: string): Promise<void> {
  return Linking.openURL(url);
}

function openSettings(): Promise<void> {
  return Linking.openSettings();
}

function createHealthSource(): HealthSource {
  if (Platform.OS === 'ios') {
    return createAppleHealthSource({
      healthKit: NativeModules.AppleHealthKit,
      storage: AsyncStorage,
      clock: systemClock,
      openUrl,
    });
  }
  return createHealthConnectSource({
    healthConnect: HealthConnect,
    storage: AsyncStorage,
    isInBackground: () => AppState.currentState === 'background',
    openUrl,
  });
}

/** Call once, at the top level of the entry file: some adapters register background handlers. */
export function createNativeServices(): Services {
  const apiUrl = getServerUrl();
  const clock = systemClock;
  const platform = Platform.OS;
  void removeOrphanedPhotos(FileSystem, AsyncStorage);
  return {
    apiUrl,
    clock,
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
    localization: { getLocales, loadCatalog: loadBundledCatalog },
    createId: randomUUID,
    storage: AsyncStorage,
    secrets: createSecretStorage(SecureStore),
    network: createNetworkMonitor({ netInfo: NetInfo, appState: AppState, apiUrl }),
    openSocket: createSocketOpener(WebSocket),
    foreground: createForegroundMonitor(AppState),
    health: createHealthSource(),
    bodyMass:
      platform === 'ios'
        ? createAppleBodyMassSource(NativeModules.AppleHealthKit)
        : createHealthConnectBodyMassSource(HealthConnect),
    appSwitcherCover: createAppSwitcherCover(ScreenCapture, platform),
    push: createNotifeePushService({ library: Notifee, clock, platform, openSettings }),
    entitlements: freeEntitlements,
    liveSensors: createNativeLiveSensors({
      pedometer: Pedometer,
      location: Location,
      taskManager: TaskManager,
      backgroundTimer: BackgroundTimer,
      keepAwake: KeepAwake,
      platform,
      clock,
      openSettings,
    }),
    photoFiles: createPhotoFiles(FileSystem),
    photoPicker: createPhotoPicker({
      fileSystem: FileSystem,
      imagePicker: ImagePicker,
      imageManipulator: ImageManipulator,
      createId: randomUUID,
    }),
    sharing: createNativeSharing({
      fileSystem: FileSystem,
      fileSharing: ExpoSharing,
      textSharing: Share,
      captureView: captureRef,
      platform,
    }),
  };
}
