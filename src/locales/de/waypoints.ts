export const waypointsStrings = {
  'Warmiwañusca Pass': 'Warmiwañusca-Pass',
  'Poole Harbour': 'Poole Harbour',
  'Cajon Pass': 'Cajon-Pass',
  'Donner Pass': 'Donnerpass',
  'Burney Falls': 'Burney-Fälle',
  'Crater Lake': 'Crater Lake',
  'Bridge of the Gods': 'Brücke der Götter',
  'Snoqualmie Pass': 'Snoqualmie-Pass',
  Canada: 'Kanada',
};
