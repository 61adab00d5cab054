export const adsStrings = {
  badge: 'Anuncio',
  label: 'Publicidad',
  title: 'Vuelve por el camino largo',
};
