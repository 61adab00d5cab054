import type { AppSwitcherCover } from './appSwitcherCover';
import type { BodyMassSource } from './bodyMassSource';
import type { ClientServices } from './clientServices';
import type { Entitlements } from './entitlements';
import type { PhotoPicker } from './photos';
import type { Sharing } from './sharing';

/** Everything that the app needs from the device. Each entry point injects its own set. */
export interface Services extends ClientServices {
  appSwitcherCover: AppSwitcherCover;
  bodyMass: BodyMassSource;
  entitlements: Entitlements;
  photoPicker: PhotoPicker;
  sharing: Sharing;
}
