import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { palettes } from '../src/theme/palettes';

// Draws every PNG in this directory from mark.svg: npx tsx assets/generateImages.ts

interface ImageSpec {
  fileName: string;
  sizePx: number;
  /** The mark's width as a share of the image's. */
  markScale: number;
  background: 'square' | 'rounded' | 'none';
}

const IMAGE_SPECS: ImageSpec[] = [
  { fileName: 'icon.png', sizePx: 1024, markScale: 0.68, background: 'square' },
  { fileName: 'logo.png', sizePx: 512, markScale: 0.68, background: 'rounded' },
  { fileName: 'favicon.png', sizePx: 96, markScale: 0.76, background: 'rounded' },
  { fileName: 'adaptive-background.png', sizePx: 432, markScale: 0, background: 'square' },
  // Stays inside the circle that every Android launcher mask leaves visible.
  { fileName: 'adaptive-foreground.png', sizePx: 1024, markScale: 0.44, background: 'none' },
  { fileName: 'notification-icon.png', sizePx: 96, markScale: 0.96, background: 'none' },
];

const BACKGROUND_SHAPES = {
  square: '<rect width="100" height="100" fill="url(#background)"/>',
  rounded: '<rect width="100" height="100" rx="24" fill="url(#background)"/>',
  none: '',
};

function resolveAssetPath(fileName: string): string {
  return join(__dirname, fileName);
}

function buildSvg(markSvg: string, { sizePx, markScale, background }: ImageSpec): string {
  const markOffset = 50 * (1 - markScale);
  return `
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" width="${sizePx}" height="${sizePx}">
      <linearGradient id="background" x2="1" y2="1">
        <stop stop-color="${palettes.dark.accentGradient[0]}"/>
        <stop offset="1" stop-color="${palettes.light.accentGradient[0]}"/>
      </linearGradient>
      ${BACKGROUND_SHAPES[background]}
      <g transform="translate(${markOffset} ${markOffset}) scale(${markScale})">${markSvg}</g>
    </svg>`;
}

const markSvg = readFileSync(resolveAssetPath('mark.svg'), 'utf8');
for (const spec of IMAGE_SPECS) {
  void sharp(Buffer.from(buildSvg(spec.markScale > 0 ? markSvg : '', spec)))
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toFile(resolveAssetPath(spec.fileName));
}
