import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DEFAULT_LANGUAGE, LANGUAGES, type Language } from '@wayfellow/core/languages';
import type { ExpoConfig } from 'expo/config';
import { PURPOSES } from './permissions';

function readPurposes(language: Language): typeof PURPOSES {
  if (language === DEFAULT_LANGUAGE) return PURPOSES;
  const path = join(__dirname, '../src/locales', language, 'purposes.json');
  return { ...PURPOSES, ...JSON.parse(readFileSync(path, 'utf8')) };
}

function toInfoPlistStrings(purposes: typeof PURPOSES): Record<string, string> {
  return {
    NSCameraUsageDescription: purposes.camera,
    NSHealthShareUsageDescription: purposes.readHealth,
    NSHealthUpdateUsageDescription: purposes.writeHealth,
    NSLocationWhenInUseUsageDescription: purposes.location,
    NSMotionUsageDescription: purposes.motion,
    NSPhotoLibraryAddUsageDescription: purposes.savePhoto,
    NSPhotoLibraryUsageDescription: purposes.pickPhoto,
  };
}

/** The permission prompts of iOS in each language. Android words its own. */
export function buildLocales(): ExpoConfig['locales'] {
  return Object.fromEntries(
    LANGUAGES.map((language) => [language, { ios: toInfoPlistStrings(readPurposes(language)) }]),
  );
}
