import { describe, expect, test, vi } from 'vitest';
import { createAppSwitcherCover } from '../nativeAppSwitcherCover';

function createLibrary() {
  return {
    enableAppSwitcherProtectionAsync: vi.fn(async () => undefined),
    disableAppSwitcherProtectionAsync: vi.fn(async () => undefined),
    preventScreenCaptureAsync: vi.fn(async () => undefined),
    allowScreenCaptureAsync: vi.fn(async () => undefined),
  };
}

describe.each([
  ['ios', 'enableAppSwitcherProtectionAsync', 'disableAppSwitcherProtectionAsync'],
  ['android', 'preventScreenCaptureAsync', 'allowScreenCaptureAsync'],
] as const)('on %s', (platform, enableMethod, disableMethod) => {
  test('the cover stays while one caller holds it', () => {
    const library = createLibrary();
    const cover = createAppSwitcherCover(library, platform);
    const releaseCover = cover.acquire();
    cover.acquire();

    releaseCover();

    expect(library[enableMethod]).toHaveBeenCalledOnce();
    expect(library[disableMethod]).not.toHaveBeenCalled();
  });

  test('the last release removes the cover', () => {
    const library = createLibrary();
    const releaseCover = createAppSwitcherCover(library, platform).acquire();

    releaseCover();

    expect(library[disableMethod]).toHaveBeenCalledOnce();
  });
});
