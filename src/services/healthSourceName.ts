import hashText from '@emotion/hash';

/** Leaves room for the device, the identity and the suffixes that evidence adds. */
const MAX_APP_NAME_LENGTH = 60;
const IDENTITY_SUFFIX_PATTERN = / \[[0-9a-z]+\]$/;

interface SourceParts {
  appName: string;
  deviceName: string | undefined;
  /** Distinguishes apps and devices whose names are equal. It must hold no system version. */
  identity: readonly unknown[];
}

/** For example "Health · Apple Watch [1x2k9fz]". */
export function formatSourceName({ appName, deviceName, identity }: SourceParts): string {
  const printableName = appName.replaceAll('\0', '').replace(/\s+/g, ' ').trim();
  const shortAppName = [...printableName].slice(0, MAX_APP_NAME_LENGTH).join('');
  const label = [shortAppName, deviceName].filter(Boolean).join(' · ');
  return `${label} [${hashText(JSON.stringify(identity))}]`;
}

/** A source's name as the member reads it, without the identity suffix. */
export function getSourceLabel(sourceName: string): string {
  return sourceName.replace(IDENTITY_SUFFIX_PATTERN, '');
}
