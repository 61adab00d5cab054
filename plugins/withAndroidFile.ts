import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';

interface AndroidFile {
  /** Relative to android/app/src/main. */
  path: string;
  contents: string | Uint8Array;
}

export const withAndroidFile: ConfigPlugin<AndroidFile> = (config, { path, contents }) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const outputPath = join(modConfig.modRequest.platformProjectRoot, 'app/src/main', path);
      await mkdir(dirname(outputPath), { recursive: true });
      await writeFile(outputPath, contents);
      return modConfig;
    },
  ]);
