import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import plist from 'plist';
import { dependencies } from '../../package.json';
import { PROJECT_ROOT } from './runExpo';

interface AccessedApi {
  NSPrivacyAccessedAPIType: string;
  NSPrivacyAccessedAPITypeReasons: string[];
}

/** Each required-reason API in a privacy manifest, as "category reason". */
export function parseApiReasons(manifestXml: string) {
  const apis: AccessedApi[] = plist.parse(manifestXml).NSPrivacyAccessedAPITypes;
  return apis.flatMap((api) =>
    api.NSPrivacyAccessedAPITypeReasons.map(
      (reason) => `${api.NSPrivacyAccessedAPIType} ${reason}`,
    ),
  );
}

export function listLibraryApiReasons() {
  return Object.keys(dependencies).flatMap((name) => {
    const directory = join(PROJECT_ROOT, 'node_modules', name);
    return readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((path) => path.endsWith('.xcprivacy'))
      .flatMap((path) => parseApiReasons(readFileSync(join(directory, path), 'utf8')));
  });
}
