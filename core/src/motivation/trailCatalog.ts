export const TRAIL_KEYS = [
  'inca_trail',
  'west_highland_way',
  'kungsleden',
  'camino_frances',
  'south_west_coast_path',
  'pacific_crest_trail',
] as const;

export type TrailKey = (typeof TRAIL_KEYS)[number];

export interface Waypoint {
  name: string;
  /** From the trail's start. */
  distanceM: number;
}

/** Names in walking order, with rounded kilometres from the start. */
const WAYPOINT_KILOMETRES: Record<TrailKey, Record<string, number>> = {
  inca_trail: {
    Piscacucho: 0,
    Llactapata: 6,
    Wayllabamba: 12,
    'Warmiwañusca Pass': 19,
    Runkurakay: 23,
    Sayacmarca: 27,
    Phuyupatamarca: 32,
    'Wiñay Wayna': 37,
    'Machu Picchu': 43,
  },
  west_highland_way: {
    Milngavie: 0,
    Drymen: 19,
    Rowardennan: 43,
    Inverarnan: 66,
    Tyndrum: 85,
    'Bridge of Orchy': 96,
    Kingshouse: 116,
    Kinlochleven: 130,
    'Fort William': 154,
  },
  kungsleden: {
    Abisko: 0,
    Alesjaure: 35,
    Singi: 70,
    Vakkotavare: 110,
    Aktse: 140,
    Kvikkjokk: 180,
    Jäkkvik: 270,
    Ammarnäs: 360,
    Hemavan: 440,
  },
  camino_frances: {
    'Saint-Jean-Pied-de-Port': 0,
    Roncesvalles: 25,
    Pamplona: 70,
    Logroño: 165,
    Burgos: 285,
    Frómista: 350,
    León: 470,
    Astorga: 520,
    'O Cebreiro': 625,
    Sarria: 665,
    'Santiago de Compostela': 780,
  },
  south_west_coast_path: {
    Minehead: 0,
    Lynmouth: 35,
    Clovelly: 160,
    Padstow: 260,
    'St Ives': 370,
    'Land’s End': 410,
    Falmouth: 535,
    Plymouth: 660,
    Dartmouth: 760,
    'Lyme Regis': 875,
    'Poole Harbour': 1015,
  },
  pacific_crest_trail: {
    Campo: 0,
    'Warner Springs': 175,
    'Cajon Pass': 550,
    'Kennedy Meadows': 1130,
    'Tuolumne Meadows': 1515,
    'Donner Pass': 1855,
    'Burney Falls': 2285,
    'Crater Lake': 2930,
    'Bridge of the Gods': 3455,
    'Snoqualmie Pass': 3850,
    Canada: 4265,
  },
};

export function listWaypoints(trailKey: TrailKey): Waypoint[] {
  return Object.entries(WAYPOINT_KILOMETRES[trailKey]).map(([name, kilometres]) => ({
    name,
    distanceM: kilometres * 1000,
  }));
}

export function getTrailLengthM(trailKey: TrailKey): number {
  return Math.max(...listWaypoints(trailKey).map((waypoint) => waypoint.distanceM));
}

export function getTrailEndpoints(trailKey: TrailKey): { start: string; end: string } {
  const [start = '', ...laterNames] = Object.keys(WAYPOINT_KILOMETRES[trailKey]);
  return { start, end: laterNames.at(-1) ?? start };
}
