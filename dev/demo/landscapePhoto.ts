import sharp from 'sharp';
import { getSeededFraction } from './seededValues';

const WIDTH = 960;
const HEIGHT = 600;
const RIDGE_COLORS = ['#C9795A', '#96594F', '#5E4549', '#33343B'];

function drawRidge(seed: string, color: string, index: number): string {
  const [left, first, second, right] = [0, 1, 2, 3].map(
    (pointIndex) => 250 + 70 * index + 150 * getSeededFraction(`${seed} ${index} ${pointIndex}`),
  );
  const outline = `M0 ${left}C320 ${first} 640 ${second} ${WIDTH} ${right}V${HEIGHT}H0Z`;
  return `<path d="${outline}" fill="${color}"/>`;
}

/** A JPEG of hills at sunrise that depends only on `seed`. */
export function drawLandscapePhoto(seed: string): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="sky" x2="0" y2="0.6">
      <stop stop-color="#F29E6B"/><stop offset="1" stop-color="#FDE3A7"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#sky)"/>
    <circle cx="${200 + 560 * getSeededFraction(seed)}" cy="270" r="84" fill="#FFF6DE"/>
    ${RIDGE_COLORS.map((color, index) => drawRidge(seed, color, index)).join('')}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}
