import { copyFile } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from './package.json';

// core is a development dependency, so it is the only package that gets bundled.
await build({
  entryPoints: ['src/main.ts'],
  outfile: 'dist/main.js',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // The nearest tsconfig.json extends Expo's, which a host does not install.
  tsconfig: '../tsconfig.node.json',
  external: Object.keys(manifest.dependencies),
});
await copyFile('src/modules/images/shrinkPhoto.mjs', 'dist/shrinkPhoto.mjs');
