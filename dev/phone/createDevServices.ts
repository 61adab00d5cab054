import { AppState } from 'react-native';
import { freeEntitlements } from '@/services/entitlements';
import { createForegroundMonitor } from '@/services/native/foregroundMonitor';
import type { Services } from '@/services/services';
import { devBodyMassSource } from './devBodyMassSource';
import { devClock } from './devClock';
import { devHealthSource } from './devHealthSource';
import { apiUrlState, tabStorage } from './deviceState';
import { devLocalization } from './devLocalization';
import { devHttpAdapter, devNetwork, openDevSocket } from './devNetwork';
import { devPhotoFiles, devPhotoPicker } from './devPhotos';
import { devPushService } from './devPushService';
import { devSharing } from './devSharing';
import { devLiveSensors } from './liveSession/devLiveSensors';

export function createDevServices(): Services {
  return {
    apiUrl: apiUrlState.get(),
    clock: devClock,
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    localization: devLocalization,
    createId: () => crypto.randomUUID(),
    storage: tabStorage,
    secrets: tabStorage,
    network: devNetwork,
    httpAdapter: devHttpAdapter,
    openSocket: openDevSocket,
    foreground: createForegroundMonitor(AppState),
    health: devHealthSource,
    bodyMass: devBodyMassSource,
    // A browser has no app switcher.
    appSwitcherCover: { acquire: () => () => undefined },
    push: devPushService,
    entitlements: freeEntitlements,
    liveSensors: devLiveSensors,
    photoFiles: devPhotoFiles,
    photoPicker: devPhotoPicker,
    sharing: devSharing,
  };
}
