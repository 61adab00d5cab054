import type { TrailKey } from '@wayfellow/core/motivation/trailCatalog';

/** Each colour has a daytime value for the light palette and a night value for the dark ones. */
type DayAndNight = readonly [day: string, night: string];

const commonColors = {
  sun: ['#FFF3C4', '#F5EBD0'],
  cloud: ['#FFFFFFCC', '#FFFFFF12'],
  star: ['#FFFFFF00', '#FFFFFFCC'],
  aurora: ['#FFFFFF33', '#6EE7B752'],
  snow: ['#FFFFFF', '#C4CCDC'],
  water: ['#7DBFD6', '#2A5674'],
  foam: ['#FFFFFFB3', '#FFFFFF47'],
  stone: ['#BDB3A2', '#77727A'],
  stoneShade: ['#968B7B', '#57535D'],
  sandstone: ['#D9AE7B', '#A57E58'],
  plaster: ['#FFF9EE', '#D2CCC4'],
  paint: ['#C2493A', '#A8453C'],
  wood: ['#6B4F3B', '#3A2D27'],
  fur: ['#9A7250', '#9A8068'],
  window: ['#5B4636', '#FCD34D'],
  canvas: ['#F59E3D', '#F5A742'],
  shadow: ['#29252420', '#00000038'],
  path: ['#FCF3DF', '#7A705F'],
  pathDots: ['#B59F7B', '#D8CCB4'],
} satisfies Record<string, DayAndNight>;

type LandscapeColorName =
  'sky' | 'horizon' | 'far' | 'middle' | 'ground' | 'slope' | 'foliage' | 'flower';

const landscapeColors: Record<TrailKey, Record<LandscapeColorName, DayAndNight>> = {
  inca_trail: {
    sky: ['#A9D8DE', '#131F33'],
    horizon: ['#FDEBC8', '#35505A'],
    far: ['#9DB9C4', '#3F566B'],
    middle: ['#5E9C78', '#24473F'],
    ground: ['#B3D394', '#2B4632'],
    slope: ['#9FC783', '#243D2C'],
    foliage: ['#3F8560', '#3F7352'],
    flower: ['#E2608F', '#C76B90'],
  },
  west_highland_way: {
    sky: ['#BCD3E6', '#191B36'],
    horizon: ['#F9E9DC', '#4A4163'],
    far: ['#A9A6C6', '#33325A'],
    middle: ['#7F9A78', '#283A3D'],
    ground: ['#C5CF9A', '#343F2F'],
    slope: ['#B5C289', '#2C3729'],
    foliage: ['#4C7A5B', '#47704F'],
    flower: ['#A666B0', '#A57DBA'],
  },
  kungsleden: {
    sky: ['#B7DBF0', '#0E1A30'],
    horizon: ['#FCE6E0', '#1F4A55'],
    far: ['#8FA9C4', '#3A5170'],
    middle: ['#B9A981', '#2F3942'],
    ground: ['#E3D2A2', '#413D33'],
    slope: ['#D9C28C', '#38342C'],
    foliage: ['#DE8E2F', '#A8702F'],
    flower: ['#C2493A', '#C96A5A'],
  },
  camino_frances: {
    sky: ['#FBC99A', '#1F1735'],
    horizon: ['#FFF1CF', '#744544'],
    far: ['#DDB39A', '#47324A'],
    middle: ['#B4BC76', '#3B3834'],
    ground: ['#F0D68C', '#4A3D27'],
    slope: ['#E8C873', '#403422'],
    foliage: ['#5F8248', '#5C7040'],
    flower: ['#DC4B35', '#D4634E'],
  },
  south_west_coast_path: {
    sky: ['#9FD2F0', '#101C36'],
    horizon: ['#EAF6F4', '#3A4E73'],
    far: ['#9CC2B4', '#2B4453'],
    middle: ['#86B873', '#2A4A3A'],
    ground: ['#BBDC97', '#2A4538'],
    slope: ['#A8D185', '#233C31'],
    foliage: ['#4E9160', '#417557'],
    flower: ['#E97BA5', '#CF80A2'],
  },
  pacific_crest_trail: {
    sky: ['#F7BFA8', '#171633'],
    horizon: ['#FEEFD0', '#5C3D55'],
    far: ['#9E9DC0', '#3C3B63'],
    middle: ['#6F9A8C', '#243B42'],
    ground: ['#CBD3A0', '#2F4034'],
    slope: ['#BBC78F', '#28372D'],
    foliage: ['#35705A', '#3C6E58'],
    flower: ['#6F74CF', '#8E92DB'],
  },
};

export type SceneryColorName = keyof typeof commonColors | LandscapeColorName;

export function getSceneryColor(
  trailKey: TrailKey,
  name: SceneryColorName,
  isDark: boolean,
): string {
  const [day, night] = { ...commonColors, ...landscapeColors[trailKey] }[name];
  return isDark ? night : day;
}
