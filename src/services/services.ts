import type { ClientServices } from '../client/services';
import type { Entitlements } from './entitlements';
import type { LiveSensors } from './liveSensors';
import type { PhotoPicker } from './photos';
import type { PushService } from './pushService';
import type { Sharing } from './sharing';

/** Everything that the app needs from the device. Each entry point injects its own set. */
export interface Services extends ClientServices {
  push: PushService;
  entitlements: Entitlements;
  liveSensors: LiveSensors;
  photoPicker: PhotoPicker;
  sharing: Sharing;
}
