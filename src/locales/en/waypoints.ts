/** By the name in `core`. The other waypoints are called the same in every language. */
export const waypointsStrings = {
  'Warmiwañusca Pass': 'Warmiwañusca Pass',
  'Poole Harbour': 'Poole Harbour',
  'Cajon Pass': 'Cajon Pass',
  'Donner Pass': 'Donner Pass',
  'Burney Falls': 'Burney Falls',
  'Crater Lake': 'Crater Lake',
  'Bridge of the Gods': 'Bridge of the Gods',
  'Snoqualmie Pass': 'Snoqualmie Pass',
  Canada: 'Canada',
};
