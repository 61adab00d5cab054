import type { Settings } from '../settings';

interface AppDownload {
  channel: 'store' | 'testFlight' | 'apk';
  url: string;
}

function createDownload(channel: AppDownload['channel'], url?: string): AppDownload | undefined {
  return url ? { channel, url } : undefined;
}

/** One download for each platform that has any. A store listing takes precedence. */
export function getAppDownloads(settings: Settings): { ios?: AppDownload; android?: AppDownload } {
  return {
    ios:
      createDownload('store', settings.APP_STORE_URL) ??
      createDownload('testFlight', settings.TESTFLIGHT_URL),
    android:
      createDownload('store', settings.PLAY_STORE_URL) ?? createDownload('apk', settings.APK_URL),
  };
}
