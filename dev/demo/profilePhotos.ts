import { imageRoutes } from '@wayfellow/core/contracts/images';
import sharp from 'sharp';
import type { DemoContext, DemoEvent } from './demoContext';
import { WALKERS, type DemoPerson } from './people';

const HAIR_SHAPES = {
  long: '<path d="M25 45a25 27 0 0 1 50 0v36H25z"/>',
  bun: '<circle cx="50" cy="17" r="10"/><circle cx="50" cy="43" r="22"/>',
  curly: '<circle cx="50" cy="38" r="26"/>',
  short: '<rect x="30" y="22" width="40" height="30" rx="16"/>',
};

interface Portrait extends Record<'background' | 'skin' | 'hair' | 'shirt', string> {
  hairShape: keyof typeof HAIR_SHAPES;
}

/** Devi and Elif have none, and show their initials. */
const PORTRAITS: [DemoPerson, Portrait][] = [
  [
    WALKERS.ana,
    {
      background: '#FDE3A7',
      skin: '#D9A07A',
      hair: '#3B2418',
      shirt: '#1B7562',
      hairShape: 'long',
    },
  ],
  [
    WALKERS.ben,
    {
      background: '#BFDDF0',
      skin: '#F0C4A4',
      hair: '#7A5230',
      shirt: '#33506B',
      hairShape: 'short',
    },
  ],
  [
    WALKERS.chloe,
    { background: '#CDE8CF', skin: '#F5D0B5', hair: '#B5502A', shirt: '#6454A4', hairShape: 'bun' },
  ],
  [
    WALKERS.femi,
    {
      background: '#F9C9B0',
      skin: '#8A5638',
      hair: '#1F1612',
      shirt: '#E0A020',
      hairShape: 'curly',
    },
  ],
];

function drawPortrait({ background, skin, hair, shirt, hairShape }: Portrait): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400" viewBox="0 0 100 100">
    <rect width="100" height="100" fill="${background}"/>
    <g fill="${hair}">${HAIR_SHAPES[hairShape]}</g>
    <ellipse cx="50" cy="103" rx="36" ry="28" fill="${shirt}"/>
    <rect x="43" y="62" width="14" height="20" rx="7" fill="${skin}"/>
    <ellipse cx="50" cy="48" rx="18" ry="21" fill="${skin}"/>
    <path d="M31 44q1-19 19-19t19 19q-7-4-11-11q-11 9-27 11" fill="${hair}"/>
    <g fill="#292524"><circle cx="43" cy="49" r="2"/><circle cx="57" cy="49" r="2"/></g>
    <path d="M43 57h14a7 6 0 0 1-14 0" fill="#FFFFFF"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

export function listProfilePhotoEvents(demo: DemoContext): DemoEvent[] {
  return PORTRAITS.map(([person, portrait]) => ({
    instant: demo.getInstant(demo.firstDate, 5.5),
    run: async () =>
      demo
        .getApi(person)
        .call(
          imageRoutes.setProfilePhoto,
          {},
          { headers: { 'Content-Type': 'image/jpeg' }, data: await drawPortrait(portrait) },
        ),
  }));
}
