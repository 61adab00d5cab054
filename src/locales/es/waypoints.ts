export const waypointsStrings = {
  'Warmiwañusca Pass': 'Abra Warmiwañusca',
  'Poole Harbour': 'Puerto de Poole',
  'Cajon Pass': 'Paso del Cajón',
  'Donner Pass': 'Paso Donner',
  'Burney Falls': 'Cataratas Burney',
  'Crater Lake': 'Lago del Cráter',
  'Bridge of the Gods': 'Puente de los Dioses',
  'Snoqualmie Pass': 'Paso Snoqualmie',
  Canada: 'Canadá',
};
