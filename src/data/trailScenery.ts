import type { TrailKey } from '@wayfellow/core/motivation/trailCatalog';
import { buildEllipsePath, type Shape, type SpriteName } from './scenerySprites';

export const PANORAMA_WIDTH = 360;
export const PANORAMA_HEIGHT = 140;

export type SpritePlacement = readonly [name: SpriteName, x: number, y: number, scale: number];

interface TrailScenery {
  /** The panorama between the sky and the foreground, from back to front. */
  terrain: readonly Shape[];
  landmarks: readonly SpritePlacement[];
  /** Repeated in this order beside the path. */
  waysideSprites: readonly SpriteName[];
}

const STAR_COUNT = 22;
const STARS_PATH = Array.from({ length: STAR_COUNT }, (_, index) =>
  buildEllipsePath(
    (index * 97 + 14) % PANORAMA_WIDTH,
    6 + ((index * index * 13) % 59),
    index % 3 ? 0.6 : 1,
  ),
).join('');

export const SKY: readonly Shape[] = [
  ['star', STARS_PATH],
  ['cloud', 'M14 38q0-8 9-8 3-9 13-7 7 1 9 8 10-1 10 7ZM292 24q0-6 8-6 4-8 12-5 5 1 6 5 9 0 9 6Z'],
  ['sun', buildEllipsePath(156, 30, 13)],
];

export const FOREGROUND: Shape = ['ground', 'M0 122Q70 112 150 123T360 118V141H0Z'];

export const TRAIL_SCENERY: Record<TrailKey, TrailScenery> = {
  inca_trail: {
    terrain: [
      [
        'far',
        'M0 92 34 56 54 74 92 28 126 70 150 56 190 92 268 62 296 36 326 70 344 58 360 72V140H0Z',
      ],
      [
        'snow',
        'M92 28 76 47 86 44 93 53 100 44 108 48ZM296 36 281 50 291 49 297 55 302 48 309 51Z',
      ],
      [
        'middle',
        'M0 104Q40 80 84 100T150 94Q166 66 182 76 198 16 220 16 240 18 254 66 266 100 300 98T360 90V140H0Z',
      ],
      ['shadow', 'M220 16Q240 18 254 66 266 100 300 98L250 124Q226 70 220 16Z'],
      ['slope', 'M128 130V115H144V107H160V99H262V107H278V115H294V130Z'],
      ['stoneShade', 'M160 103H262V107H160ZM144 111H278V115H144ZM128 119H294V123H128Z'],
    ],
    landmarks: [
      ['ruin', 182, 101, 0.8],
      ['ruin', 212, 101, 1],
      ['ruin', 242, 101, 0.7],
      ['llama', 74, 128, 1],
      ['tree', 328, 128, 0.9],
      ['tree', 26, 124, 0.8],
    ],
    waysideSprites: ['tree', 'ruin', 'flowers', 'llama', 'tree', 'rocks', 'tree'],
  },
  west_highland_way: {
    terrain: [
      ['far', 'M0 78Q30 44 62 56T130 74Q170 78 204 46 232 20 262 34T316 66Q340 56 360 62V140H0Z'],
      ['snow', 'M212 39.5Q236 22 262 34L270 38.5 256 37 248 44 238 36 226 43Z'],
      ['water', 'M0 94H360V140H0Z'],
      [
        'middle',
        'M0 70Q34 48 66 70T150 98Q90 110 0 124ZM360 72Q320 66 286 84T214 98Q270 112 250 140H360Z',
      ],
      ['foam', 'M150 106H182V107.5H150ZM190 114H214V115.5H190ZM166 99H186V100.5H166Z'],
    ],
    landmarks: [
      ['cottage', 292, 126, 1.2],
      ['pine', 330, 126, 1],
      ['pine', 24, 124, 1],
      ['pine', 46, 126, 0.75],
      ['sheep', 104, 133, 0.85],
      ['flowers', 210, 136, 0.8],
    ],
    waysideSprites: ['pine', 'lake', 'flowers', 'sheep', 'pine', 'cottage', 'flowers'],
  },
  kungsleden: {
    terrain: [
      ['aurora', 'M0 44Q60 0 130 26T260 18 360 8V30Q310 22 262 40T128 42 0 62Z'],
      ['aurora', 'M0 54Q64 18 130 36T262 32 360 22V30Q310 22 262 40T128 42 0 62Z'],
      ['far', 'M0 98 44 80 92 44 122 42Q138 92 180 92T238 40L270 44 318 80 360 92V140H0Z'],
      [
        'snow',
        'M92 44 122 42 128 57 116 53 106 62 96 54 74 58ZM238 40 270 44 290 59 270 55 258 63 248 53 231 57Z',
      ],
      ['middle', 'M0 102Q70 88 160 102T360 98V140H0Z'],
      ['water', 'M96 116Q130 104 200 108T300 116 230 132 96 116Z'],
    ],
    landmarks: [
      ['cabin', 58, 126, 1.15],
      ['tree', 22, 126, 0.85],
      ['reindeer', 276, 134, 1],
      ['tree', 330, 128, 0.95],
    ],
    waysideSprites: ['tree', 'reindeer', 'rocks', 'lake', 'tree', 'cabin', 'flowers'],
  },
  camino_frances: {
    terrain: [
      ['far', 'M0 82Q46 54 104 76T220 76 360 70V140H0Z'],
      ['middle', 'M0 104Q80 84 150 100 240 84 360 102V140H0Z'],
      ['slope', 'M0 110Q90 100 190 116T360 108V140H0Z'],
    ],
    landmarks: [
      ['cathedral', 240, 120, 1.75],
      ['cypress', 176, 122, 0.9],
      ['cypress', 308, 124, 1.1],
      ['tree', 40, 124, 0.95],
      ['flowers', 96, 132, 0.8],
    ],
    waysideSprites: ['cypress', 'chapel', 'flowers', 'tree', 'sheep', 'cypress', 'tree'],
  },
  south_west_coast_path: {
    terrain: [
      ['far', 'M150 78 166 66Q230 56 360 60V78Z'],
      ['water', 'M0 76H360V140H0Z'],
      [
        'foam',
        'M24 88H56V89.5H24ZM126 86H170V87.5H126ZM112 108H140V109.5H112ZM18 106H40V107.5H18Z',
      ],
      ['sandstone', 'M206 130 216 104 214 92 226 76H360V130ZM172 116 178 96 187 92 194 116Z'],
      ['shadow', 'M226 130 234 102 232 80H250L246 130ZM187 92 194 116H185Z'],
      ['middle', 'M222 79Q236 66 290 68T360 64V140H262Q284 92 222 79Z'],
    ],
    landmarks: [
      ['lighthouse', 268, 76, 1.4],
      ['boat', 84, 100, 0.95],
      ['cottage', 320, 104, 0.9],
      ['flowers', 44, 130, 0.85],
      ['sheep', 296, 132, 0.8],
    ],
    waysideSprites: ['flowers', 'cottage', 'tree', 'sheep', 'rocks', 'lighthouse', 'tree'],
  },
  pacific_crest_trail: {
    terrain: [
      [
        'far',
        'M0 84 30 62 52 76 84 50 130 88 170 76 222 22 232 26 240 22 296 78 326 62 360 84V140H0Z',
      ],
      ['snow', 'M222 22 232 26 240 22 268 50 252 46 244 58 232 46 218 56 212 46 194 51Z'],
      ['shadow', 'M240 22 296 78 270 110 244 58Z'],
      ['middle', 'M0 96Q60 82 130 100T260 98 360 94V140H0Z'],
      ['water', 'M130 118Q160 106 220 109T290 120 210 134 130 118Z'],
    ],
    landmarks: [
      ['pine', 20, 126, 1.4],
      ['pine', 48, 122, 1],
      ['tent', 94, 130, 1.05],
      ['pine', 306, 128, 1],
      ['pine', 336, 130, 1.5],
    ],
    waysideSprites: ['pine', 'lake', 'pine', 'tent', 'rocks', 'pine', 'flowers'],
  },
};
