import type { KeyValueStorage } from '@/client/services';
import { freeEntitlements } from '@/services/entitlements';
import type { Services } from '@/services/services';
import { devClock } from './devClock';
import { devHealthSource } from './devHealthSource';
import { apiUrlState } from './deviceState';
import { devLiveSensors } from './liveSession/devLiveSensors';
import { devPhotoFiles, devPhotoPicker } from './devPhotos';
import { devPushService } from './devPushService';
import { devSharing } from './devSharing';

const tabStorage: KeyValueStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
  getAllKeys: async () => Object.keys(sessionStorage),
};

export function createDevServices(): Services {
  return {
    apiUrl: apiUrlState.get(),
    clock: devClock,
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    createId: () => crypto.randomUUID(),
    storage: tabStorage,
    secrets: tabStorage,
    network: {
      isOnline: () => navigator.onLine,
      subscribe(listener) {
        const notify = (): void => listener(navigator.onLine);
        window.addEventListener('online', notify);
        window.addEventListener('offline', notify);
        return () => {
          window.removeEventListener('online', notify);
          window.removeEventListener('offline', notify);
        };
      },
    },
    openSocket: (url, token) => new WebSocket(url, ['bearer', token]),
    health: devHealthSource,
    push: devPushService,
    entitlements: freeEntitlements,
    liveSensors: devLiveSensors,
    photoFiles: devPhotoFiles,
    photoPicker: devPhotoPicker,
    sharing: devSharing,
  };
}
