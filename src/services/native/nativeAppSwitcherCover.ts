import type * as ScreenCapture from 'expo-screen-capture';
import type { AppSwitcherCover } from '../appSwitcherCover';

type ScreenCaptureLibrary = Pick<
  typeof ScreenCapture,
  | 'enableAppSwitcherProtectionAsync'
  | 'disableAppSwitcherProtectionAsync'
  | 'preventScreenCaptureAsync'
  | 'allowScreenCaptureAsync'
>;

const MAX_BLUR_INTENSITY = 1;

function logFailure(error: unknown): void {
  console.warn('Could not change the app switcher cover', error);
}

/** iOS blurs the preview. Android needs FLAG_SECURE, which also blocks screenshots. */
export function createAppSwitcherCover(
  library: ScreenCaptureLibrary,
  platform: string,
): AppSwitcherCover {
  let referenceCount = 0;

  function enableCover(): Promise<void> {
    return platform === 'ios'
      ? library.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
      : library.preventScreenCaptureAsync();
  }

  function disableCover(): Promise<void> {
    return platform === 'ios'
      ? library.disableAppSwitcherProtectionAsync()
      : library.allowScreenCaptureAsync();
  }

  return {
    acquire() {
      referenceCount += 1;
      if (referenceCount === 1) enableCover().catch(logFailure);
      return () => {
        referenceCount -= 1;
        if (referenceCount === 0) disableCover().catch(logFailure);
      };
    },
  };
}
