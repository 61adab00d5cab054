const DEFAULT_SERVER_URL = 'http://localhost:3000';

/** Reads WAYFELLOW_SERVER_URL. Expo's CLI sets NODE_ENV to `production` to bundle a release. */
export function parseServerUrl(environment: Record<string, string | undefined>): URL {
  const value = environment.WAYFELLOW_SERVER_URL?.trim() || DEFAULT_SERVER_URL;
  const url = URL.parse(value);
  if (!url || !['http:', 'https:'].includes(url.protocol) || url.href !== `${url.origin}/`) {
    throw new Error(
      `WAYFELLOW_SERVER_URL must be an origin such as https://walk.example.com; got "${value}"`,
    );
  }
  if (environment.NODE_ENV === 'production' && url.protocol !== 'https:') {
    throw new Error(`A release build needs an https WAYFELLOW_SERVER_URL; got "${value}"`);
  }
  return url;
}
