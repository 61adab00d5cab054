import type { SceneryColorName } from '@/theme/sceneryColors';

/** A filled SVG path. */
export type Shape = readonly [color: SceneryColorName, path: string];

export function buildEllipsePath(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const arc = `a${radiusX} ${radiusY} 0 1 0`;
  return `M${x - radiusX} ${y}${arc} ${2 * radiusX} 0${arc} ${-2 * radiusX} 0Z`;
}

const SHADOW: Shape = ['shadow', buildEllipsePath(0, 0, 14, 3)];

/** Shapes from back to front, about 30 units high, with the origin at the middle of the base. */
export const SPRITES = {
  pine: [
    SHADOW,
    ['wood', 'M-1.5 0V-7H1.5V0Z'],
    ['foliage', 'M0-36 7-24H4L10-14H6L12-5H-12L-6-14H-10L-4-24H-7Z'],
    ['shadow', 'M0-36 7-24H4L10-14H6L12-5H0Z'],
  ],
  tree: [
    SHADOW,
    [
      'foliage',
      buildEllipsePath(0, -23, 9) + buildEllipsePath(-6, -15, 7) + buildEllipsePath(6, -15, 7),
    ],
    ['wood', 'M-1.3 0V-11L-5-16-4-17 0-13 4-19 5-18 1.3-11V0Z'],
  ],
  cypress: [
    SHADOW,
    ['foliage', 'M-4-38C4-24 4 0-4 0S-12-24-4-38ZM7-25C13-16 13 0 7 0S1-16 7-25Z'],
    ['shadow', 'M-4-38C4-24 4 0-4 0ZM7-25C13-16 13 0 7 0Z'],
  ],
  flowers: [
    ['foliage', 'M-13 0Q-13-8-6-8Q0-15 6-8Q13-8 13 0Z'],
    [
      'flower',
      buildEllipsePath(-8, -7, 3) +
        buildEllipsePath(0, -11, 3.4) +
        buildEllipsePath(8, -7, 3) +
        buildEllipsePath(0, -3.5, 2),
    ],
  ],
  rocks: [
    SHADOW,
    ['stone', 'M-13 0-10-10-2-15 5-10 8 0Z'],
    ['stoneShade', 'M-2-15 5-10 6-6 10-7 14 0H0Z'],
  ],
  lake: [
    ['water', 'M-21-8C-21-17-9-14-2-18S21-20 21-11 12-2 4 0-21 1-21-8Z'],
    ['foam', 'M-16-9H-4V-7.6H-16ZM4-13H16V-11.6H4ZM1-5.5H9V-4H1Z'],
  ],
  sheep: [
    SHADOW,
    ['wood', 'M-6 0V-6H-4V0ZM3 0V-6H5V0Z'],
    [
      'plaster',
      buildEllipsePath(-5, -9, 5) + buildEllipsePath(0, -11, 5) + buildEllipsePath(3, -8, 6, 4.5),
    ],
    ['stoneShade', buildEllipsePath(9.5, -11, 3.6, 2.8)],
  ],
  llama: [
    SHADOW,
    ['plaster', 'M-9 0V-13L-12-16-7-17H4V-28L5-33 7-29 12-27V-24H9V0H6.5L5-8H-5L-6.5 0Z'],
    ['paint', 'M-5-17.5H2V-10H-5Z'],
  ],
  reindeer: [
    SHADOW,
    ['fur', 'M-10 0V-13L-12-16H4L7-22 14-20V-17L9-16 7 0H5L4-8H-6L-8 0Z'],
    [
      'fur',
      'M7-21 2-27 1-32H2.5L3.5-28 5-31 6-30 4.5-26.5 8-23 10-27 9-31H10.5L11.5-28 14-30 14.5-29 11-26 9-21Z',
    ],
  ],
  tent: [
    SHADOW,
    ['canvas', 'M-16 0 0-22 16 0Z'],
    ['shadow', 'M0-22 16 0H0Z'],
    ['window', 'M-5 0 0-13 5 0Z'],
  ],
  cottage: [
    SHADOW,
    ['plaster', 'M-15 0V-12H15V0ZM7-24H11V-16H7Z'],
    ['stoneShade', 'M-17-11-12-21H12L17-11Z'],
    ['window', 'M-11-8H-6V-4H-11ZM6-8H11V-4H6Z'],
    ['paint', 'M-2.5 0V-8H2.5V0Z'],
  ],
  cabin: [
    SHADOW,
    ['paint', 'M-12 0V-13L0-22 12-13V0Z'],
    ['snow', 'M-15-13 0-25 15-13 13-11 0-21-13-11ZM2 0V-10H8V0Z'],
    ['window', 'M-8-10H-2V-5H-8Z'],
  ],
  ruin: [
    SHADOW,
    ['stone', 'M-14 0V-12L-5-23 4-12H14V0Z'],
    ['stoneShade', 'M4-12H14V0H4Z'],
    ['wood', 'M-8.5 0-7-10H-3L-1.5 0Z'],
  ],
  chapel: [
    SHADOW,
    ['plaster', 'M-14 0V-24H-4V-12H14V0Z'],
    ['paint', 'M-16-23-9-32-2-23ZM-4-18H11L16-11H-4Z'],
    ['window', 'M-11-16V-20Q-9-23-7-20V-16ZM2 0V-6Q5-10 8-6V0Z'],
  ],
  cathedral: [
    [
      'sandstone',
      'M-26 0V-12H-17V-30H-15V-38L-12-48-9-38V-30H-7V-23L0-33 7-23V-30H9V-38L12-48 15-38V-30H17V-12H26V0Z',
    ],
    ['shadow', 'M-26 0V-12H-17V0ZM17 0V-12H26V0ZM-7 0V-23L0-33 7-23V0Z'],
    [
      'window',
      `M-3 0V-8Q0-13 3-8V0ZM-13.5-21V-27H-10.5V-21ZM10.5-21V-27H13.5V-21Z${buildEllipsePath(0, -19, 2.6)}`,
    ],
  ],
  lighthouse: [
    SHADOW,
    ['plaster', 'M-7 0-4-28H4L7 0Z'],
    ['window', 'M-3-28V-34H3V-28Z'],
    [
      'paint',
      'M-6.4-6-5.7-12H5.7L6.4-6ZM-5.1-18-4.5-23H4.5L5.1-18ZM-6-27V-29H6V-27ZM-5-34 0-39 5-34Z',
    ],
  ],
  boat: [
    ['plaster', 'M1-6V-27L13-6ZM-1-6V-22L-10-6Z'],
    ['paint', 'M-12-4.5H14L9 0H-8Z'],
  ],
} satisfies Record<string, readonly Shape[]>;

export type SpriteName = keyof typeof SPRITES;
