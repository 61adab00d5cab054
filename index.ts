import NetInfo from '@react-native-community/netinfo';
import { registerRootComponent } from 'expo';
import * as BackgroundTask from 'expo-background-task';
import { Image } from 'expo-image';
import { preventAutoHideAsync } from 'expo-splash-screen';
import * as TaskManager from 'expo-task-manager';
import { createElement } from 'react';
import { Appearance } from 'react-native';
import { registerBackgroundSync } from '@/background/registerBackgroundSync';
import { createClient } from '@/client/createClient';
import { Root } from '@/Root';
import { createNativeServices } from '@/services/native/createNativeServices';
import { clearImageCacheOnSignOut } from '@/services/native/imageCache';
import { syncSystemAppearance } from '@/services/native/systemAppearance';

void preventAutoHideAsync();

// The system also runs this file headless, for a background task.
const services = createNativeServices();
const runtime = { services, client: createClient(services) };

clearImageCacheOnSignOut(runtime.client, Image);
syncSystemAppearance(runtime.client, Appearance);
void registerBackgroundSync(runtime, {
  backgroundTask: BackgroundTask,
  taskManager: TaskManager,
  netInfo: NetInfo,
});
registerRootComponent(() => createElement(Root, runtime));
